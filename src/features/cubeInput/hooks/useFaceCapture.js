import {useState} from 'react';
import {useStore} from 'react-redux';
import {classifyFace, findCaptureProblem} from '../../../engine';
import {useSound} from '../../../hooks';
import {useServices} from '../../../services/ServicesContext';
import {reviewCapture, selectScan} from '../../../store';

/** `problem` is null, or `{name, samples}` with a `name` that keys `CAMERA_NOTICES`. */
export function useFaceCapture() {
  const store = useStore();
  const {camera} = useServices();
  const playSound = useSound();
  const [cameraView, setCameraView] = useState(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const [problem, setProblem] = useState(null);

  function listOtherCaptures() {
    const {captures, stepIndex} = selectScan(store.getState());
    return captures.filter((capture, index) => capture !== null && index !== stepIndex);
  }

  function reviewSamples(samples) {
    store.dispatch(reviewCapture({samples, ...classifyFace(samples, listOtherCaptures())}));
    setProblem(null);
  }

  function reportFailure() {
    setProblem({name: 'cameraFailed'});
  }

  function checkSamples(samples) {
    const name = findCaptureProblem(samples, listOtherCaptures());
    playSound('capture');
    if (name) {
      setProblem({name, samples});
    } else {
      reviewSamples(samples);
    }
  }

  async function captureFace() {
    setIsCapturing(true);
    await camera.captureFaceSamples(cameraView).then(checkSamples, reportFailure);
    setIsCapturing(false);
  }

  return {
    problem,
    isCapturing,
    canCapture: cameraView !== null && !isCapturing,
    setCameraView,
    captureFace,
    reviewSamples,
    reportFailure,
    clearProblem: () => setProblem(null),
  };
}
