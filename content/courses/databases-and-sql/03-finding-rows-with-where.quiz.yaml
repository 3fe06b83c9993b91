- prompt: Marks are 39, 40, 55, 60 and 61. How many match mark BETWEEN 40 AND 60?
  options:
  - '1'
  - '2'
  - '5'
  - '3'
  correctIndex: 3
  explanation: Both ends are included, so 40, 55 and 60 match.
- prompt: Which name matches LIKE 'Pen%'?
  options:
  - Red pen
  - Open file
  - Pencil
  - Pin
  correctIndex: 2
  explanation: The pattern requires the name to begin with those three letters.
- prompt: Which condition finds customers with no phone recorded?
  options:
  - phone IS NULL
  - phone = NULL
  - phone = 0
  - phone = 'NULL'
  correctIndex: 0
  explanation: An ordinary comparison with a missing value is never true.
- prompt: What does WHERE size = 'small' AND size = 'large' return?
  options:
  - No rows
  - All small and all large items
  - Only the small items
  - Every row
  correctIndex: 0
  explanation: One row cannot hold both sizes at once. Finding both kinds needs OR.
- prompt: You add another condition with AND to a query that has one. What can happen to the number of rows?
  options:
  - It rises or stays the same
  - It always halves
  - It falls or stays the same
  - It always stays the same
  correctIndex: 2
  explanation: Each row must now pass an extra test, so no new rows can appear.
