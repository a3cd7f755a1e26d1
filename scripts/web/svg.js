// A browser draws SVG itself. These are the elements that the icons and drawings use, under react-native-svg's names.
import { createElement } from 'react';

/** @param {import('react').SVGProps<SVGSVGElement> & { testID?: string }} props */
export const Svg = ({ testID, ...props }) => createElement('svg', props);

export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
