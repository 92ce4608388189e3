// The BeadLayer that a pass is writing, and the working state of each of its sections.

import {
  COLUMN_COUNT,
  getColumnAcrossMm,
  getSectionRow,
  getSectionSurfaceMm,
  SECTION_CHANNELS,
  SECTION_COUNT,
  SECTION_SPACING_MM,
  TOE_CHANNELS,
} from '../beadGeometry.js';
import { getUndersideHeightMm } from '../jointPlates.js';
import { createSubstrate } from '../substrate.js';
import { getHollowFraction } from './craters.js';
import { solveSectionBead } from './sectionBead.js';
import { createExposure } from './sectionExposure.js';
import { drawFusion } from './sectionFusion.js';
import { drawSurface } from './sectionSurface.js';

/**
 * @typedef {object} Section
 * @property {import('./passConditions.js').PassConditions} conditions
 * @property {object} exposure What the section has received from the arc (sectionExposure.js).
 * @property {object} substrate The solid that this pass started on (substrate.js).
 * @property {?object} bead The latest solution (sectionBead.js).
 * @property {Float32Array} surfaceMm A view of the layer's row, as is `fusionDepthMm`.
 * @property {Float32Array} undersideMm
 */

const FAULT_CHANNELS = TOE_CHANNELS.flatMap(({ undercut, coldLap, overlap }) => [undercut, coldLap, overlap]);

function createChannels(createChannel) {
  return Object.fromEntries(SECTION_CHANNELS.map((name) => [name, createChannel(name)]));
}

function copyTopSurfaceMm(geometry) {
  if (geometry.layers.length > 0) return geometry.layers[geometry.layers.length - 1].surfaceMm.slice();
  const surfaceMm = new Float32Array(SECTION_COUNT * COLUMN_COUNT);
  const baseRowMm = getSectionSurfaceMm(geometry, 0);
  for (let index = 0; index < SECTION_COUNT; index++) surfaceMm.set(baseRowMm, index * COLUMN_COUNT);
  return surfaceMm;
}

export function copyLayer(layer) {
  return {
    surfaceMm: layer.surfaceMm.slice(),
    fusionDepthMm: layer.fusionDepthMm.slice(),
    sections: createChannels((name) => layer.sections[name].slice()),
    pores: layer.pores.slice(),
    spatter: layer.spatter.slice(),
  };
}

function writeChannels(channels, index, { conditions, exposure, substrate, bead }) {
  for (const name of FAULT_CHANNELS) channels[name][index] = bead.faults[name];
  channels.depositedAreaMm2[index] = bead.depositedAreaMm2;
  channels.toeMinMm[index] = getColumnAcrossMm(substrate, bead.chord.minColumn);
  channels.toeMaxMm[index] = getColumnAcrossMm(substrate, bead.chord.maxColumn);
  channels.craterDepthMm[index] = bead.craterDepthMm;
  channels.holeWidthMm[index] = bead.holeWidthMm;
  channels.travelSpeedMmPerS[index] = bead.speedMmPerS;
  channels.weaveOffsetMm[index] = exposure.passingAimOffsetMm - exposure.aimOffsetMm;
  channels.heatInputJPerMm[index] = conditions.volts * exposure.amps * exposure.dwellSPerMm;
  channels.shieldingLoss[index] = exposure.shieldingLoss;
  channels.wireWander[index] = exposure.wireWander;
}

/** Starts an empty layer on top of `geometry`, which is only read. */
export function createPassLayer(conditions, geometry) {
  const startSurfaceMm = copyTopSurfaceMm(geometry);
  const layer = {
    surfaceMm: startSurfaceMm.slice(),
    fusionDepthMm: new Float32Array(SECTION_COUNT * COLUMN_COUNT),
    sections: createChannels(() => new Float32Array(SECTION_COUNT)),
    pores: [],
    spatter: [],
  };
  const undersideMm = Float32Array.from({ length: COLUMN_COUNT }, (_, column) =>
    getUndersideHeightMm(geometry, getColumnAcrossMm(geometry, column)),
  );
  const exposures = Array.from({ length: SECTION_COUNT }, createExposure);
  const sections = new Array(SECTION_COUNT).fill(null);

  /** Sections are built on first use, which spreads their cost over the pass. */
  function getSection(index) {
    sections[index] ??= {
      conditions,
      undersideMm,
      exposure: exposures[index],
      substrate: createSubstrate(getSectionRow(startSurfaceMm, index), geometry.columnSpacingMm),
      surfaceMm: getSectionRow(layer.surfaceMm, index),
      fusionDepthMm: getSectionRow(layer.fusionDepthMm, index),
      bead: null,
    };
    return sections[index];
  }

  /** `pools` are the live pool and the frozen ones whose craters are open. */
  function redrawSection(index, pools) {
    const section = getSection(index);
    section.bead = solveSectionBead(section, getHollowFraction(pools, index * SECTION_SPACING_MM));
    drawSurface(section, section.bead);
    drawFusion(section, section.bead);
    writeChannels(layer.sections, index, section);
  }

  function redrawSections({ firstIndex, lastIndex }, pools) {
    for (let index = firstIndex; index <= lastIndex; index++) {
      if (exposures[index].dwellSPerMm > 0) redrawSection(index, pools);
    }
  }

  return { layer, exposures, getSection, redrawSections };
}
