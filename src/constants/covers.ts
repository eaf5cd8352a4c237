import type { CoverId } from '@/services/api/generated';
import dessert from '@assets/covers/dessert.png';
import pasta from '@assets/covers/pasta.png';
import pizza from '@assets/covers/pizza.png';
import ramen from '@assets/covers/ramen.png';
import sushi from '@assets/covers/sushi.png';
import tacos from '@assets/covers/tacos.png';

export const COVERS: Record<CoverId, { label: string; source: number }> = {
  pizza: { label: 'Pizza', source: pizza },
  sushi: { label: 'Sushi', source: sushi },
  ramen: { label: 'Ramen', source: ramen },
  tacos: { label: 'Tacos', source: tacos },
  pasta: { label: 'Pasta', source: pasta },
  dessert: { label: 'Dessert', source: dessert },
};

export const COVER_IDS = Object.keys(COVERS) as CoverId[];
