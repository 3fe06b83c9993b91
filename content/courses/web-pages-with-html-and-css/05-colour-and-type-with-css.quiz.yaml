- prompt: Which selector chooses elements with class="price"?
  options:
  - price
  - .price
  - <price>
  - class.price
  correctIndex: 1
  explanation: A dot before the name tells the browser to look for a class.
- prompt: One rule makes p blue. A later rule makes p green. What colour are the paragraphs?
  options:
  - Blue
  - Black
  - A mixture of the two
  - Green
  correctIndex: 3
  explanation: The selectors are equally specific, so the later rule wins.
- prompt: With a basic text size of 16 pixels, how large is 2rem?
  options:
  - 18 pixels
  - 8 pixels
  - 20 pixels
  - 32 pixels
  correctIndex: 3
  explanation: 'A rem value multiplies the basic size: 2 × 16 = 32.'
- prompt: Only body is given a text colour, yet the paragraphs change too. Why?
  options:
  - The browser guesses what you meant
  - They inherit it from the element around them
  - Every rule applies to every element
  - They all have a class called body
  correctIndex: 1
  explanation: Text settings pass down to the elements inside.
- prompt: None of the rules in your stylesheet has any effect. What should you check first?
  options:
  - The file name in the link element
  - The order of the last two CSS rules
  - The contrast of the colours
  - The alt text of the pictures
  correctIndex: 0
  explanation: When everything fails together, the file is probably not being loaded.
