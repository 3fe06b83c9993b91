- prompt: Three sales have the quantities 2, 5 and 3. What do COUNT(*) and SUM(quantity) give?
  options:
  - 10 and 3
  - 3 and 10
  - 3 and 5
  - 10 and 10
  correctIndex: 1
  explanation: There are three rows, and their quantities add up to ten.
- prompt: A table has 90 pupils in 3 classes. How many rows does a count grouped by class return?
  options:
  - '90'
  - '30'
  - '3'
  - '1'
  correctIndex: 2
  explanation: A grouped query gives one row for each group.
- prompt: A column holds 10, 20 and NULL. What does AVG give?
  options:
  - '15'
  - '10'
  - '30'
  - 'NULL'
  correctIndex: 0
  explanation: 'The missing value is skipped: (10 + 20) ÷ 2 = 15.'
- prompt: Which clause keeps only the classes whose average mark is above 60?
  options:
  - WHERE AVG(mark) > 60
  - WHERE mark > 60
  - ORDER BY AVG(mark)
  - HAVING AVG(mark) > 60
  correctIndex: 3
  explanation: An average belongs to a group, and groups are tested after they are formed.
- prompt: Which question needs GROUP BY?
  options:
  - Which sales were above 500?
  - What was the largest sale of the year?
  - What did each seller take in total?
  - How many sales were there?
  correctIndex: 2
  explanation: It asks for a separate total for every seller.
