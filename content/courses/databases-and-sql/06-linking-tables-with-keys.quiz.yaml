- prompt: One customer places many orders. Where does the foreign key go?
  options:
  - In customers, holding the order's id
  - In orders, holding the customer's id
  - In both tables, holding the names
  - In neither table
  correctIndex: 1
  explanation: Each order has exactly one customer, so the link fits in the order's row.
- prompt: What is the main danger of repeating a supplier's address on every delivery row?
  options:
  - The copies may come to disagree
  - The rows cannot be sorted by date
  - The address becomes a primary key
  - The table cannot be searched
  correctIndex: 0
  explanation: A change made to only some of the rows leaves conflicting addresses.
- prompt: With foreign keys enforced, you add a sale for a product id that does not exist. What happens?
  options:
  - The sale is refused
  - A new product is created
  - The nearest id is used
  - The id becomes zero
  correctIndex: 0
  explanation: A foreign key must point to a real row.
- prompt: Students take many subjects, and subjects have many students. What is needed?
  options:
  - One subject column in students
  - One student column in subjects
  - A third table of student and subject pairs
  - A list of names in one text column
  correctIndex: 2
  explanation: Each row of the linking table records one student taking one subject.
- prompt: Why store the price paid in each sale?
  options:
  - Every table needs a price
  - It identifies the row in the sales table
  - The product's price may change later
  - It keeps the stock correct
  correctIndex: 2
  explanation: A sale records what happened on that day, whatever the product costs now.
