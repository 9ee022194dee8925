/**
 * An unseen background for a control that lies over a scene. Where a view has none, Android's gesture
 * handler looks through it, and a tap on the control would pick a dot as well.
 */
export const OVER_SCENE = "android:bg-ground/1";
