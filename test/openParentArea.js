import {answerGate, renderApp, tapButtons} from './renderApp';

export async function openParentArea(stored) {
  const app = await renderApp({stored});
  await tapButtons('For grown-ups');
  await answerGate();
  return app;
}
