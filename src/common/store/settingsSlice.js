import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { UNITS } from '../units/format.js';
import { DIFFICULTIES, SENSITIVITY_RANGE } from '../welding/options.js';
import { createRangeSchema, setupSchema } from '../welding/setupSchema.js';

export const REMOVE_ADS_PRODUCT_ID = 'remove_ads';

const timestampSchema = z.iso.datetime().nullable().catch(null);

const purchaseSchema = z.object({
  productId: z.string(),
  state: z.enum(['none', 'pending', 'owned']),
  verifiedAt: timestampSchema,
});

/** Each `catch` value is the default, and replaces a stored value that is missing or invalid. */
export const settingsSchema = z.object({
  units: z.enum(UNITS).catch('in'),
  coachingOn: z.boolean().catch(true),
  soundOn: z.boolean().catch(true),
  hapticsOn: z.boolean().catch(true),
  hand: setupSchema.shape.hand.catch('right'),
  difficulty: setupSchema.shape.difficulty.catch('normal'),
  sensitivity: createRangeSchema(SENSITIVITY_RANGE).catch(DIFFICULTIES.normal.initialSensitivity),
  disclaimerAcceptedAt: timestampSchema,
  calibratedAt: timestampSchema,
  // Resting gyroscope reading in rad/s.
  gyroBias: z.array(z.number()).length(3).catch([0, 0, 0]),
  // Rotation about the device's x and y axes when the user holds the gun square to the bench.
  gripOffsetDeg: z.array(z.number()).length(2).catch([0, 0]),
  // Distance from the camera to the surface at the last touch-off.
  cameraHeightMm: z.number().positive().nullable().catch(null),
  purchase: purchaseSchema.catch({ productId: REMOVE_ADS_PRODUCT_ID, state: 'none', verifiedAt: null }),
  adsRemoved: z.boolean().catch(false),
});

const DEFAULT_SETTINGS = settingsSchema.parse({});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(settings, { payload: changes }) {
      Object.assign(settings, changes);
    },
    setDifficulty(settings, { payload: difficulty }) {
      settings.difficulty = difficulty;
      settings.sensitivity = DIFFICULTIES[difficulty].initialSensitivity;
    },
    recordPurchase: {
      prepare: (state) => ({
        payload: { productId: REMOVE_ADS_PRODUCT_ID, state, verifiedAt: new Date().toISOString() },
      }),
      reducer(settings, { payload: purchase }) {
        settings.purchase = purchase;
        settings.adsRemoved = purchase.state === 'owned';
      },
    },
    /** Restores every default except the purchase. */
    resetUserData({ purchase, adsRemoved }) {
      return { ...DEFAULT_SETTINGS, purchase, adsRemoved };
    },
  },
});

export const { updateSettings, setDifficulty, recordPurchase, resetUserData } = settingsSlice.actions;
