import { mkdirSync, writeFileSync } from 'node:fs';
import { buildMapData } from './map/buildMapData';

mkdirSync('generated', { recursive: true });
writeFileSync('generated/map.json', JSON.stringify(buildMapData()));
