import { configure } from 'arktype/config';

// An entry imports this before any schema. By default arktype compiles each schema from source
// text at launch, which delays Panic help by more than the faster validation saves.
configure({ jitless: true });
