import { Type, type Static } from 'typebox';
import { PageQuery } from '../../lib/pagination.js';
import { DateTime, Nullable, Uuid } from '../../lib/schemas.js';

export const MappingTableQuery = Type.Object(PageQuery);

const MappedAct = Type.Object({
  title: Type.String(),
  shortName: Type.String(),
  actId: Nullable(Uuid),
});

export const MappingTable = Type.Object({
  id: Uuid,
  oldAct: MappedAct,
  newAct: MappedAct,
  fileName: Type.String(),
  rowCount: Type.Integer(),
  importedAt: DateTime,
});
export type MappingTable = Static<typeof MappingTable>;

export const MappingImport = Type.Object({
  tables: Type.Array(
    Type.Object({
      ...MappingTable.properties,
      replacedRowCount: Nullable(Type.Integer({ description: 'Null for a new table.' })),
    }),
  ),
});
export type MappingImport = Static<typeof MappingImport>;

export const MappingPreview = Type.Object({
  replacements: Type.Array(
    Type.Object({ currentTable: MappingTable, newRowCount: Type.Integer() }),
    { description: 'The stored tables that importing the file would replace.' },
  ),
  warnings: Type.Array(Type.String(), { description: 'Acts and sections that the library lacks.' }),
});
export type MappingPreview = Static<typeof MappingPreview>;
