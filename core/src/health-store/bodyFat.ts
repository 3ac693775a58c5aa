import { groupBy } from '../lists';
import { takenMoment } from '../records/origin';
import { localDate, type Instant } from '../time/moment';

interface Taken {
  takenAt: Instant;
  offsetMin: number;
}

const dateOf = (taken: Taken) => localDate(takenMoment(taken));

/** The earlier of two that are equally near. */
function nearest<T extends Taken>(candidates: readonly [T, ...T[]], to: Taken): T {
  const distance = ({ takenAt }: Taken) => Math.abs(takenAt - to.takenAt);
  return candidates.reduce((a, b) =>
    (distance(b) - distance(a) || b.takenAt - a.takenAt) < 0 ? b : a,
  );
}

/** Health stores keep body fat apart from weight. Each value joins its day's nearest weight. */
export function joinBodyFat<Weight extends Taken, Fat extends Taken>(
  weights: readonly Weight[],
  fats: readonly Fat[],
) {
  const weightsByDate = groupBy(weights, dateOf);
  const fatsByWeight = groupBy(fats, (fat) => {
    const ofDate = weightsByDate.get(dateOf(fat));
    return ofDate ? nearest(ofDate, fat) : null;
  });
  return {
    fatOf: (weight: Weight) => {
      const joining = fatsByWeight.get(weight);
      return joining && nearest(joining, weight);
    },
    withoutWeight: fatsByWeight.get(null) ?? [],
  };
}
