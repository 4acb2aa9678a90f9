// `insets` is "top,right,bottom,left" and `hinge` is "x,y,width,height", as the dev entry takes them.
export const WINDOW_SHAPES = [
  {width: 320, height: 568, insets: '20,0,0,0'},
  {width: 390, height: 844, insets: '47,0,34,0'},
  {width: 844, height: 390, insets: '0,47,21,47'},
  {width: 820, height: 1180, insets: '24,0,20,0'},
  {width: 1180, height: 820, insets: '24,0,20,0'},
  {width: 320, height: 1024, insets: '24,0,20,0'},
  {width: 507, height: 1024, insets: '24,0,20,0'},
  {width: 344, height: 882, insets: '32,0,24,0'},
  {width: 673, height: 841, insets: '32,0,24,0'},
  {width: 1114, height: 720, insets: '24,0,24,0', hinge: '540,0,34,720'},
  {width: 720, height: 1114, insets: '24,0,24,0', hinge: '0,540,720,34'},
];
