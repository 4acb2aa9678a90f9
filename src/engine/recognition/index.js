export {assembleScan} from './assembleScan';
export {findCaptureProblem} from './captureProblems';
export {classifyFace} from './classifyFace';
export {LOW_CONFIDENCE_THRESHOLD} from './confidence';
export {recognizeCube} from './recognizeCube';
export {sampleFaceColors} from './sampling';
export {SCAN_STEPS, getCaptureStickerIndexes} from './scanSteps';
