import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Sky } from '../sky';

export function MindfulnessScene(): ReactElement {
  return (
    <>
      <Sky top="#4B4591" horizon="#B79AD0" />
      <Circle cx="36" cy="34" r="1.4" fill="#fff" opacity="0.85" />
      <Circle cx="82" cy="66" r="1" fill="#fff" opacity="0.85" />
      <Circle cx="120" cy="28" r="1.6" fill="#fff" opacity="0.85" />
      <Circle cx="150" cy="74" r="1" fill="#fff" opacity="0.85" />
      <Circle cx="246" cy="36" r="1.2" fill="#fff" opacity="0.85" />
      <Circle cx="282" cy="78" r="1.6" fill="#fff" opacity="0.85" />
      <Circle cx="322" cy="30" r="1" fill="#fff" opacity="0.85" />
      <Circle cx="58" cy="104" r="1" fill="#fff" opacity="0.85" />
      <Circle cx="310" cy="112" r="1" fill="#fff" opacity="0.85" />
      <Circle cx="204" cy="20" r="1" fill="#fff" opacity="0.85" />
      <Circle cx="180" cy="92" r="54" fill="#fff" opacity="0.1" />
      <Circle cx="180" cy="92" r="34" fill="#FFF3D6" />
      <Path d="M0 132q50-26 100 6t70 24h30q40-6 70-26t90-8v40H0z" fill="#5F519F" />
      <Rect y="162" width="360" height="78" fill="#3A3577" />
      <Path
        d="M152 174h56M162 187h36M148 200h50M170 213h24"
        stroke="#FFF3D6"
        strokeWidth="4"
        strokeLinecap="round"
        opacity="0.75"
      />
      <Path d="M0 206q60-4 100 34H0zM360 198q-60 6-92 42h92z" fill="#26235A" />
      <Path
        transform="translate(30 208) scale(0.8)"
        d="M0-58l12 22h-6l13 19h-7l12 17h-21v10h-6v-10h-21l12-17h-7l13-19h-6z"
        fill="#26235A"
        stroke="#26235A"
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Path
        transform="translate(330 204) scale(0.95)"
        d="M0-58l12 22h-6l13 19h-7l12 17h-21v10h-6v-10h-21l12-17h-7l13-19h-6z"
        fill="#26235A"
        stroke="#26235A"
        strokeWidth="2"
        strokeLinejoin="round"
      />
    </>
  );
}
