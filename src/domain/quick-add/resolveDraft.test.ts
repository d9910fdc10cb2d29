import { chooseValue, createDraft, createNextDraft, removeChip } from './draftChanges';
import type { QuickAddChoices, QuickAddDefaults, QuickAddDraft } from './QuickAddDraft';
import type { QuickAddField } from './QuickAddResult';
import { resolveDraft } from './resolveDraft';

const TODAY = '2027-05-11';
const TOMORROW = '2027-05-12';
const LATER_DATE = '2027-05-20';
const CONTEXT = {
  now: new Date(`${TODAY}T09:00`),
  dayStartHour: 4,
  areas: [
    { id: 'work', name: 'Work' },
    { id: 'home', name: 'Home' },
  ],
  fallbackAreaId: 'work',
  defaultReminderOffsetMin: 10,
};

function buildDraft(text: string, defaults: QuickAddDefaults = {}) {
  return { ...createDraft(defaults), text };
}

function getTask(draft: QuickAddDraft, parentAreaId?: string) {
  return resolveDraft(draft, { ...CONTEXT, parentAreaId }).task;
}

function applyChoice<Field extends QuickAddField>(
  draft: QuickAddDraft,
  field: Field,
  value: QuickAddChoices[Field] | null,
) {
  return chooseValue(draft, resolveDraft(draft, CONTEXT).matches, field, value);
}

function applyRemoval(draft: QuickAddDraft, field: QuickAddField) {
  return removeChip(draft, resolveDraft(draft, CONTEXT).matches, field);
}

describe('defaults', () => {
  it('gives a plain title the date and area of the screen', () => {
    const draft = buildDraft('Buy milk', { dueDate: TODAY, areaId: 'home' });
    expect(getTask(draft)).toMatchObject({ title: 'Buy milk', dueDate: TODAY, areaId: 'home' });
  });

  it('leaves a task undated in the fallback area without them', () => {
    expect(getTask(buildDraft('Buy milk'))).toMatchObject({ dueDate: null, areaId: 'work' });
  });

  it('lets typed details win over them', () => {
    const draft = buildDraft('Buy milk tomorrow #home', { dueDate: LATER_DATE, areaId: 'work' });
    expect(getTask(draft)).toMatchObject({ title: 'Buy milk', dueDate: TOMORROW, areaId: 'home' });
  });

  it('puts a typed time on a future default date', () => {
    expect(getTask(buildDraft('Call Sam 3pm', { dueDate: LATER_DATE })).dueDate).toBe(LATER_DATE);
  });

  it('moves a typed time that has passed from the default today to tomorrow', () => {
    expect(getTask(buildDraft('Call Sam 8am', { dueDate: TODAY })).dueDate).toBe(TOMORROW);
  });

  it('replaces a default date that has passed with today', () => {
    expect(getTask(buildDraft('Buy milk', { dueDate: '2027-05-10' })).dueDate).toBe(TODAY);
  });

  it('preselects the default reminder for a task with a time', () => {
    expect(getTask(buildDraft('Call Sam 3pm')).reminderOffsetMin).toBe(10);
  });
});

describe('picker choices', () => {
  it('replaces a typed date and keeps its words out of the title', () => {
    const draft = applyChoice(buildDraft('Buy milk tomorrow'), 'date', LATER_DATE);
    expect(getTask(draft)).toMatchObject({ title: 'Buy milk', dueDate: LATER_DATE });
  });

  it('keeps a date typed after the choice in the title', () => {
    const draft = { ...applyChoice(buildDraft(''), 'date', TODAY), text: 'Pack for tomorrow' };
    expect(getTask(draft)).toMatchObject({ title: 'Pack for tomorrow', dueDate: TODAY });
  });

  it('dates an undated task today when it gets a time', () => {
    expect(getTask(applyChoice(buildDraft('Call Sam'), 'time', '15:00')).dueDate).toBe(TODAY);
  });

  it('starts a repeat rule on its first chosen weekday', () => {
    const draft = applyChoice(buildDraft('Swim', { dueDate: TODAY }), 'repeat', {
      unit: 'week',
      interval: 2,
      weekdays: [1],
    });
    expect(getTask(draft).dueDate).toBe('2027-05-17');
  });

  it('lets "No date" win over both the text and the default', () => {
    const draft = applyChoice(buildDraft('Buy milk tomorrow', { dueDate: TODAY }), 'date', null);
    expect(getTask(draft).dueDate).toBeNull();
  });
});

describe('chip removal', () => {
  it('returns only the words of that chip to the title', () => {
    const draft = applyRemoval(buildDraft('Call Sam tomorrow 3pm'), 'time');
    expect(getTask(draft)).toMatchObject({ title: 'Call Sam 3pm', dueDate: TOMORROW, dueTime: null });
  });

  it('restores the default date in place of a typed one', () => {
    const draft = applyRemoval(buildDraft('Buy milk tomorrow', { dueDate: TODAY }), 'date');
    expect(getTask(draft)).toMatchObject({ title: 'Buy milk tomorrow', dueDate: TODAY });
  });

  it('recognizes another date after the returned words are deleted', () => {
    const draft = { ...applyRemoval(buildDraft('Buy milk tomorrow'), 'date'), text: 'Buy milk 20 May' };
    expect(getTask(draft).dueDate).toBe(LATER_DATE);
  });

  it('clears the time and the reminder with the default date', () => {
    const draft = applyRemoval(buildDraft('Call Sam 3pm', { dueDate: TODAY }), 'date');
    expect(getTask(draft)).toMatchObject({ dueDate: null, dueTime: null, reminderOffsetMin: null });
  });

  it('declines the default reminder', () => {
    expect(getTask(applyRemoval(buildDraft('Call Sam 3pm'), 'reminder')).reminderOffsetMin).toBeNull();
  });
});

describe('parent', () => {
  it('puts a subtask in the area of its parent', () => {
    const draft = buildDraft('Buy paint', { parentId: 'parent' });
    expect(getTask(draft, 'home')).toMatchObject({ areaId: 'home', parentId: 'parent' });
  });

  it('drops the parent when another area is chosen', () => {
    const draft = applyChoice(buildDraft('Buy paint', { parentId: 'parent' }), 'area', 'work');
    expect(getTask(draft, 'home')).toMatchObject({ areaId: 'work', parentId: null });
  });
});

describe('the next task', () => {
  it('keeps the chosen date', () => {
    const draft = createNextDraft(applyChoice(buildDraft('Buy milk'), 'date', LATER_DATE));
    expect(getTask(draft).dueDate).toBe(LATER_DATE);
  });

  it('lets its own text win over the kept date', () => {
    const draft = createNextDraft(applyChoice(buildDraft('Buy milk'), 'date', LATER_DATE));
    expect(getTask({ ...draft, text: 'Buy eggs tomorrow' }).dueDate).toBe(TOMORROW);
  });

  it('does not keep the chosen priority', () => {
    const draft = createNextDraft(applyChoice(buildDraft('Buy milk'), 'priority', 'high'));
    expect(getTask(draft).priority).toBe('none');
  });
});
