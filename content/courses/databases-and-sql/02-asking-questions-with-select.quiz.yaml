- prompt: Which ending finds the pupil with the highest mark?
  options:
  - ORDER BY mark DESC LIMIT 1
  - ORDER BY mark LIMIT 1
  - ORDER BY name DESC LIMIT 1
  - LIMIT 1
  correctIndex: 0
  explanation: Sorting downwards puts the highest mark first, and the limit keeps that row.
- prompt: What happens to stored prices after SELECT price * 2 FROM products?
  options:
  - They are all doubled
  - Only the first is doubled
  - They stay as they were
  - They move to a new column
  correctIndex: 2
  explanation: A query calculates a temporary result and changes nothing in the table.
- prompt: A colour column holds red, blue, red, green, blue. How many rows does SELECT DISTINCT colour give?
  options:
  - '5'
  - '2'
  - '1'
  - '3'
  correctIndex: 3
  explanation: 'Each different value appears once: red, blue and green.'
- prompt: In SQLite, what does SELECT 7 / 2 give?
  options:
  - '3'
  - '3.5'
  - '4'
  - '1'
  correctIndex: 0
  explanation: Dividing one whole number by another drops the fraction.
- prompt: What does ORDER BY class, name do?
  options:
  - Sorts by name and ignores the class
  - Sorts by class, then by name within each class
  - Shows only the class and name columns
  - Sorts by name, then by class
  correctIndex: 1
  explanation: The second column is used to arrange rows that tie on the first.
