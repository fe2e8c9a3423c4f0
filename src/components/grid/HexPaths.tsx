import type { ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';

import type { TilePaths } from '@/src/grid/tiles';
import { useTheme } from '@/src/theme/useTheme';

import { LABEL_PATH_PROPS } from './HexCanvas';

/** Draws any number of labelled hexes with one element per colour. */
export function HexPaths({ facesByDegree, faces, labels }: TilePaths): ReactNode {
  const { inScale, outOfScale, silent, tonicOutline } = useTheme().grid;
  const tonicStroke = { stroke: tonicOutline, strokeOpacity: 0.75, strokeWidth: 28 };
  const paths: PathProps[] = [
    { d: faces.silent, fill: silent.fill },
    { d: faces.outOfScale, fill: outOfScale.fill, stroke: outOfScale.stroke, strokeWidth: 16 },
    ...facesByDegree.map((d, degree) => ({
      d,
      fill: inScale.fills[degree],
      ...(degree === 0 && tonicStroke),
    })),
    { d: labels.silent, stroke: silent.label, ...LABEL_PATH_PROPS },
    { d: labels.outOfScale, stroke: outOfScale.label, ...LABEL_PATH_PROPS },
    { d: labels.inScale, stroke: inScale.label, ...LABEL_PATH_PROPS },
  ];
  return paths.map((pathProps, index) =>
    pathProps.d ? <Path key={index} {...pathProps} /> : null,
  );
}
