import * as fc from 'fast-check';
import { createTitleKey } from './createTitleKey';
import { getTitleDistance } from './getTitleDistance';

function getDistance(first: string, second: string) {
  return getTitleDistance(createTitleKey(first), createTitleKey(second));
}

it.each([
  ['Buy milk', 'BUY MILK!'],
  ['Book the café', 'Book the cafe'],
  ['Water the plants', 'Waterthe plants'],
  ["Mum's present", 'Mums present'],
  ['Buy oat milk', 'Buy 0at rnilk'],
  ['Pay the gas bill', 'Pay tne gas bi11'],
  ['1.5 kg flour', '1,5kg flour'],
])('treats "%s" and "%s" as equal', (first, second) => {
  expect(getDistance(first, second)).toBe(0);
});

it.each([
  ['Call the dentist', 'Call the dentst', 1],
  ['Make sandwiches', 'Make sondwiches', 1],
  ['Water the plants', 'Watr the plants', 1],
  ['Walk the dog', 'Walk the dag', 1],
  ['Feed the fish', 'Feecl the fish', 1],
  ['Pay the gas bill', 'Pay the 9as bill', 1],
  ['Sort the recycling', 'Sortthe recycing', 1],
  ['WALK THE DOG', 'WALK THE DAG', 1],
  ['Return library books', 'Refurn librory books', 2],
  ['Collect prescription', 'Collect prescrptian', 2],
])('tolerates "%s" misread as "%s"', (first, second, editDistance) => {
  expect(getDistance(first, second)).toBe(editDistance);
});

it.each([
  ['Buy milk', 'Buy silk'],
  ['Call mum', 'Call Tom'],
  ['Call Maria', 'Call Marta'],
  ['Send the quarterly report to Tim', 'Send the quarterly report to Tom'],
  ['Load the dishwasher', 'Unload the dishwasher'],
  ['Subscribe to the newsletter', 'Unsubscribe to the newsletter'],
  ['Import the contacts', 'Export the contacts'],
  ['Buy milk', 'Buy milk powder'],
  ['Butter', 'Batter'],
  ['Buy pears', 'Buy peas'],
  ['Wash the car', 'Wash the cat'],
  ['Buy ham for the party', 'Buy rum for the party'],
  ['Ask Dan about the keys', 'Ask Don about the keys'],
  ['Buy vitamin C tablets', 'Buy vitamin E tablets'],
  ['Buy vitamin tablets', 'Buy vitamin D tablets'],
  ['???', '!!!'],
])('tells "%s" from "%s"', (first, second) => {
  expect(getDistance(first, second)).toBeNull();
});

it.each([
  ['1.5 kg flour', '15 kg flour'],
  ['Read pages 1-25', 'Read pages 12-5'],
  ['Set the alarm for 6am', 'Set the alarm for 8am'],
  ['Pay the builder 100', 'Pay the builder lOOO'],
  ['Watch episode1', 'Watch episode5'],
])('tells the numbers in "%s" from those in "%s"', (first, second) => {
  expect(getDistance(first, second)).toBeNull();
});

it('never matches different numbers', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1, max: 20 }), (number, difference) => {
      expect(getDistance(`Pay invoice ${number}`, `Pay invoice ${number + difference}`)).toBeNull();
    }),
  );
});
