import { GUITAR_TUNINGS } from "@/lib/voicings/tunings";

import { GUITAR_FIXED_SHAPES } from "./guitarFixedShapes";
import { GUITAR_MOVABLE_SHAPES } from "./guitarMovableShapes";
import type { ShapeTable } from "./shapeTable";

export const GUITAR_SHAPE_TABLES: ShapeTable[] = [
  { tuning: GUITAR_TUNINGS.standard, fixed: GUITAR_FIXED_SHAPES, movable: GUITAR_MOVABLE_SHAPES },
  {
    tuning: GUITAR_TUNINGS.dropD,
    fixed: {
      D: ["000232 132"],
      D5: ["000xxx"],
      D7: ["000212 213"],
      Dmaj7: ["000222 111"],
      Dsus2: ["000230 13"],
      Dsus4: ["000233 134"],
      Dm: ["000231 231"],
      Dm7: ["000211 211"],
      E: ["222100 2341"],
      E7: ["220100 231"],
      Em: ["222000 123"],
      Em7: ["220000 12"],
      G: ["5x0003 31"],
    },
    movable: {
      G5: ["555xxx 111"],
    },
  },
  {
    tuning: GUITAR_TUNINGS.dadgad,
    fixed: {
      D: ["004200 31"],
      D5: ["000200 1"],
      Dsus4: ["000000"],
      Dm: ["003200 21"],
      G: ["550020 341"],
    },
    movable: {
      G5: ["555xxx 111"],
    },
  },
  {
    tuning: GUITAR_TUNINGS.openG,
    fixed: {
      G: ["x00000"],
      G7: ["x00003 3"],
      "C/G": ["x02012 213"],
      Em: ["2x2002 123"],
    },
    movable: {
      C: ["x55555 11111"],
      C7: ["x55558 11114"],
      Cm: ["x5554x 2341"],
    },
  },
  {
    tuning: GUITAR_TUNINGS.openD,
    fixed: {
      D: ["000000"],
      D7: ["000030 3"],
      "G/D": ["020120 213"],
    },
    movable: {
      G: ["555555 111111"],
      G7: ["555585 111141"],
      Gm: ["5x545x 2314"],
    },
  },
];
