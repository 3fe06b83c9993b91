- prompt: Which condition correctly joins pupils to their payments?
  options:
  - payments.id = pupils.id
  - payments.amount = pupils.id
  - payments.pupil_id = payments.id
  - payments.pupil_id = pupils.id
  correctIndex: 3
  explanation: The foreign key is matched with the primary key that it refers to.
- prompt: A customer has no orders. What does an inner join of customers and orders show for her?
  options:
  - One row with NULL values
  - One row with zeros
  - An error
  - No row at all
  correctIndex: 3
  explanation: An inner join keeps only the rows that find a partner.
- prompt: One product has three sales. How many rows does it have after a join, before any grouping?
  options:
  - '1'
  - '3'
  - '4'
  - '6'
  correctIndex: 1
  explanation: The product is paired once with each of its sales.
- prompt: After pupils LEFT JOIN payments, which condition finds those who have never paid?
  options:
  - payments.id IS NULL
  - payments.amount = 0
  - pupils.id IS NULL
  - payments.id IS NOT NULL
  correctIndex: 0
  explanation: An unmatched pupil has missing values in all the payment columns.
- prompt: In a grouped left join, why does COUNT(*) give 1 for an unsold product?
  options:
  - Counting always starts from one
  - Its unmatched row is still a row
  - Its stock is counted as a sale
  - It borrows the previous product's sale
  correctIndex: 1
  explanation: The left join keeps one row for it. Counting the sale's id gives zero.
