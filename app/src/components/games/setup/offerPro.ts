import { go } from '../../../navigation/go';

export function offerPro(): void {
  go.to('Upgrade', { feature: 'games' });
}
