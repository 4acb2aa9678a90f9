export const PRIVACY_POLICY = [
  {
    title: 'We collect nothing',
    text: 'Twistling has no accounts, ads, analytics or servers. It sends us nothing about you, your child or your device.',
  },
  {
    title: 'Camera',
    text: 'The camera is used only to read the cube’s colors, on this device. Each picture passes through the app’s private cache and is deleted as soon as its nine colors are read; if the app is closed at that moment, at the next launch. No picture is kept or uploaded. The microphone is never used.',
  },
  {
    title: 'What stays on this device',
    text: 'Settings, stars, points, the best time, which gesture tips were seen, the latest 500 finished rounds, and the cube of an unfinished guide. Reset progress erases the Academy’s records; removing the app erases everything. None of it goes into a cloud backup.',
  },
  {
    title: 'Voice',
    text: 'Narration hands the app’s own sentences to your device’s speech engine, and picks an offline voice where the device names one.',
  },
  {
    title: 'Tips',
    text: 'The App Store or Google Play is contacted only when you open the tip jar, or to finish a tip that was interrupted; until then the device keeps a note that one is open. The store handles payment under its own privacy policy. Twistling sees no payment details and keeps no record of a tip.',
  },
  {
    title: 'Links',
    text: 'The links on this page open in your browser, where those sites’ own policies apply.',
  },
];

export const CREDITS = [
  {
    title: 'Fluent Emoji',
    text: 'Illustrations and theme art. Copyright Microsoft Corporation, MIT License. Packaged by LobeHub.',
  },
  {
    title: 'Fredoka',
    text: 'Typeface. Copyright 2016 The Fredoka Project Authors, SIL Open Font License 1.1.',
  },
  {
    title: 'Font Awesome Free',
    text: 'Icons. Copyright Fonticons, Inc., SIL Open Font License 1.1.',
  },
  {
    title: 'Open-source software',
    text: 'React, React Native, Expo, React Navigation, Redux Toolkit, three.js, Valibot, munkres, and React Native’s Skia, SVG, Screens, Safe Area, Slider, Async Storage, Gesture Handler and Reanimated libraries: MIT License, copyright their authors. Skia: BSD 3-Clause License, copyright Google.',
  },
];

export const OUTBOUND_LINKS = [
  {
    title: 'World Cube Association',
    detail: 'Competitions for every age',
    illustration: 'trophy',
    url: 'https://www.worldcubeassociation.org',
  },
  {
    title: 'Fluent Emoji project',
    detail: 'The art and its license',
    illustration: 'fox',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  {
    title: 'Fredoka project',
    detail: 'The typeface and its license',
    illustration: 'book',
    url: 'https://fonts.google.com/specimen/Fredoka',
  },
];
