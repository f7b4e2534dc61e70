// shpjs reads `self` as it loads, which Node lacks.
if (!('self' in globalThis)) Object.assign(globalThis, { self: globalThis });
