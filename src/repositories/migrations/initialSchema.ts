/** Version 1. A released migration never changes; add another one to `MIGRATIONS`. */
export const INITIAL_SCHEMA = `
CREATE TABLE areas (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
  colour TEXT NOT NULL,
  icon TEXT NOT NULL,
  sortIndex INTEGER NOT NULL,
  isDefault INTEGER NOT NULL CHECK (isDefault IN (0, 1)),
  archivedAt TEXT
) STRICT;

CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  areaId TEXT NOT NULL REFERENCES areas (id) DEFERRABLE INITIALLY DEFERRED,
  parentId TEXT REFERENCES tasks (id) DEFERRABLE INITIALLY DEFERRED CHECK (parentId <> id),
  sortIndex INTEGER NOT NULL,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 200),
  status TEXT NOT NULL CHECK (status IN ('open', 'done', 'cancelled')),
  priority TEXT NOT NULL CHECK (priority IN ('none', 'low', 'med', 'high')),
  weight INTEGER NOT NULL CHECK (weight BETWEEN 1 AND 10),
  dueDate TEXT CHECK (dueDate IS date(dueDate)),
  dueTime TEXT CHECK (dueTime IS strftime('%H:%M', dueTime)),
  plannedAt TEXT,
  originalDueDate TEXT,
  carryCount INTEGER NOT NULL CHECK (carryCount >= 0),
  completedAt TEXT,
  completedDate TEXT,
  cancelledAt TEXT,
  reminderOffsetMin INTEGER CHECK (reminderOffsetMin >= 0),
  notificationId TEXT AS (iif(status = 'open' AND reminderOffsetMin IS NOT NULL, 'reminder-' || id, NULL)),
  repeatRule TEXT,
  repeatAnchorDate TEXT,
  nextOccurrenceId TEXT REFERENCES tasks (id) DEFERRABLE INITIALLY DEFERRED,
  isUnchangedCopy INTEGER NOT NULL CHECK (isUnchangedCopy IN (0, 1)),
  source TEXT NOT NULL CHECK (source IN ('manual', 'scan')),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  notes TEXT CHECK (length(notes) <= 5000),
  searchText TEXT NOT NULL,
  CHECK ((status = 'done') = (completedAt IS NOT NULL)),
  CHECK ((status = 'done') = (completedDate IS NOT NULL)),
  CHECK ((status = 'cancelled') = (cancelledAt IS NOT NULL)),
  CHECK ((repeatRule IS NULL) = (repeatAnchorDate IS NULL)),
  CHECK (dueDate IS NOT NULL OR coalesce(dueTime, reminderOffsetMin, repeatRule) IS NULL)
) STRICT;

CREATE INDEX tasksByParent ON tasks (parentId, areaId, sortIndex, createdAt);
CREATE INDEX tasksByDueDate ON tasks (dueDate);
CREATE INDEX tasksByCompletedDate ON tasks (completedDate);
CREATE INDEX tasksByNextOccurrence ON tasks (nextOccurrenceId) WHERE nextOccurrenceId IS NOT NULL;
CREATE INDEX tasksForSearch ON tasks (status DESC, updatedAt DESC, searchText);
CREATE INDEX openTasksByArea ON tasks (areaId, parentId) WHERE status = 'open';
CREATE INDEX openTasksByDueDate ON tasks (dueDate) WHERE status = 'open';
CREATE INDEX closedRootsByArea ON tasks (areaId, coalesce(completedAt, cancelledAt), id)
  WHERE parentId IS NULL AND status <> 'open';

CREATE TABLE importRecords (
  id TEXT PRIMARY KEY,
  monthKey TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  lineCount INTEGER NOT NULL CHECK (lineCount > 0)
) STRICT;

CREATE INDEX importRecordsByMonth ON importRecords (monthKey);

CREATE TABLE momentumDays (
  date TEXT PRIMARY KEY,
  planningPts INTEGER NOT NULL CHECK (planningPts BETWEEN 0 AND 20),
  priorityPts INTEGER NOT NULL CHECK (priorityPts BETWEEN 0 AND 20),
  completionPts INTEGER NOT NULL CHECK (completionPts BETWEEN 0 AND 60),
  total INTEGER NOT NULL CHECK (total = planningPts + priorityPts + completionPts)
) STRICT;

-- taskId has no foreign key, because an award outlives its task.
CREATE TABLE awards (
  taskId TEXT PRIMARY KEY,
  xp INTEGER NOT NULL CHECK (xp >= 0),
  coins INTEGER NOT NULL CHECK (coins >= 0),
  hasStep INTEGER NOT NULL CHECK (hasStep IN (0, 1))
) STRICT;

CREATE TABLE progress (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  xp INTEGER NOT NULL CHECK (xp >= 0),
  coins INTEGER NOT NULL,
  activeBoardId TEXT NOT NULL,
  reversedStepCount INTEGER NOT NULL CHECK (reversedStepCount >= 0),
  cycleIndex INTEGER NOT NULL CHECK (cycleIndex >= 0)
) STRICT;

CREATE TABLE boardPositions (
  boardId TEXT PRIMARY KEY,
  stepCount INTEGER NOT NULL CHECK (stepCount >= 0),
  finishCount INTEGER NOT NULL CHECK (finishCount >= 0)
) STRICT;

CREATE TABLE ownedCosmetics (
  cosmeticId TEXT PRIMARY KEY,
  acquiredAt TEXT NOT NULL,
  equipped INTEGER NOT NULL CHECK (equipped IN (0, 1))
) STRICT;
`;
