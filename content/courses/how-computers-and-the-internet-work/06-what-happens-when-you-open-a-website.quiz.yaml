- prompt: What does DNS give your browser?
  options:
  - The pictures for a page
  - The IP address for a name
  - The password for a site
  - A list of the honest websites
  correctIndex: 1
  explanation: The browser needs a numeric address before it can contact the server.
- prompt: A site replies with error 404. What do you know?
  options:
  - Your data bundle has run out
  - The domain name does not exist
  - The server has been switched off today
  - The server has no page at that path
  correctIndex: 3
  explanation: A server received the request and answered it, but could not find that page.
- prompt: Who controls the address school.example.org/fees?
  options:
  - The owner of example.org
  - The owner of school.org
  - The owner of fees.org
  - Any school that uses it
  correctIndex: 0
  explanation: The registered name is at the right end of the domain, before the slash.
- prompt: What does HTTPS protect you from?
  options:
  - Sellers who never deliver
  - False claims on the page
  - Sites with misleading names
  - People reading your data on its way
  correctIndex: 3
  explanation: It makes the connection private and says nothing about the owner's honesty.
- prompt: A busy site shows error 503 while other sites work. What is most sensible?
  options:
  - Buy a larger bundle
  - Try again later
  - Replace the SIM
  - Reinstall the browser
  correctIndex: 1
  explanation: Errors in the 500 range come from the server's side.
