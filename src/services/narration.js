const SPEECH_RATE = 0.95;

/** Returns the identifier of an English voice that Android marks as working offline, if any. */
function findOfflineVoice(voices) {
  const identifiers = voices.map(voice => voice.identifier).filter(id => /^en-.*-local$/.test(id));
  return identifiers.find(id => id.startsWith('en-us')) ?? identifiers[0];
}

/** `speech` has the interface of expo-speech. */
export function createNarrationService(speech) {
  let voice;

  return {
    async selectVoice() {
      voice = findOfflineVoice(await speech.getAvailableVoicesAsync());
    },

    speakText(text, volume) {
      // Both platforms queue utterances, and Android does not parse a language's region tag.
      speech.stop();
      speech.speak(text, {language: 'en', rate: SPEECH_RATE, voice, volume});
    },

    stopSpeech() {
      speech.stop();
    },
  };
}
