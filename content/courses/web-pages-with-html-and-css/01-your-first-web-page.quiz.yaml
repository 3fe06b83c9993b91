- prompt: Where does a paragraph that visitors should read belong?
  options:
  - Inside the body element
  - Inside the head element
  - Inside the title element
  - Before the doctype
  correctIndex: 0
  explanation: The body holds everything that is shown on the page itself.
- prompt: Which line is nested correctly?
  options:
  - <p><strong>Sale</p></strong>
  - <strong><p>Sale</strong></p>
  - <p><strong>Sale</strong></p>
  - </p><strong>Sale</strong><p>
  correctIndex: 2
  explanation: The element that was opened last is closed first.
- prompt: All the text after one word has turned bold. What is the likely cause?
  options:
  - The page has no title
  - A closing strong tag is missing
  - The lines are not indented
  - The language is set wrongly
  correctIndex: 1
  explanation: Without its closing tag, the element continues through the text that follows.
- prompt: Where does the text of the title element appear?
  options:
  - As the page's main heading
  - At the foot of the page
  - On the browser's tab
  - In the file's name
  correctIndex: 2
  explanation: The title names the page for tabs and search results. The visible heading is h1.
- prompt: What do you need in order to view a page saved on your own device?
  options:
  - A domain name
  - A browser
  - A data bundle
  - A rented server
  correctIndex: 1
  explanation: A browser can read a local file without using any network.
