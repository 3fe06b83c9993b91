- prompt: Which element best holds the steps of a recipe?
  options:
  - ul
  - ol
  - table
  - h3
  correctIndex: 1
  explanation: The steps must be followed in order, and ol numbers them.
- prompt: A section headed Menu uses h2. What should its part called Drinks use?
  options:
  - h3
  - h1
  - h2
  - h5
  correctIndex: 0
  explanation: A part of a section takes the next level down.
- prompt: A table has four tr elements, each holding three cells. What is its shape?
  options:
  - Four rows and three columns
  - Three rows and four columns
  - Twelve rows and one column
  - Four rows and four columns
  correctIndex: 0
  explanation: Each tr is one row, and the cells inside it form the columns.
- prompt: You type three words on separate lines inside one p element. How are they shown?
  options:
  - On three separate lines
  - As a bulleted list
  - Side by side with single spaces
  - Joined with no spaces
  correctIndex: 2
  explanation: A browser treats line breaks in the file as ordinary spaces.
- prompt: Why is a real heading better than a bold paragraph?
  options:
  - It downloads more quickly
  - Bold text fails on small phones
  - It corrects its own spelling
  - Screen readers can jump to it
  correctIndex: 3
  explanation: A heading carries meaning that software can use to move around the page.
