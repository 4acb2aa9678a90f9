const SOUND_SOURCES = {
  turn: require('../assets/sounds/turn.wav'),
  snap: require('../assets/sounds/snap.wav'),
  capture: require('../assets/sounds/capture.wav'),
  star: require('../assets/sounds/star.wav'),
  stage: require('../assets/sounds/stage.wav'),
  celebration: require('../assets/sounds/celebration.wav'),
};

/** `audio` has the interface of expo-audio. */
export function createSoundService(audio) {
  const players = {};

  return {
    configureAudioMode() {
      return audio.setAudioModeAsync({playsInSilentMode: true, interruptionMode: 'mixWithOthers'});
    },

    async playSound(soundName) {
      // On iOS a finished sound would deactivate the audio session, which speech shares.
      players[soundName] ??= audio.createAudioPlayer(SOUND_SOURCES[soundName], {
        keepAudioSessionActive: true,
      });
      await players[soundName].seekTo(0);
      players[soundName].play();
    },
  };
}
