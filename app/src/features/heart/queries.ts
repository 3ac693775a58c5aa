import type { DateRange } from '@abt/core';
import { useEngineQuery } from '../../data/engine';

export const useLatestReading = () =>
  useEngineQuery(['heart', 'latest'], ({ heart }) => heart.latest());

export const useFirstHeartDate = () =>
  useEngineQuery(['heart', 'firstDate'], ({ heart }) => heart.firstDate());

export const usePressureChart = (range: DateRange) =>
  useEngineQuery(['heart', 'chart', range], ({ heart }) => heart.chart(range));

export const usePendingWarning = () =>
  useEngineQuery(['heart', 'warning'], ({ heart }) => heart.pendingWarning());
