- prompt: Which way of making a password is strongest?
  options:
  - Joining five words picked by chance
  - Adding your birth year to your name
  - Using the first line of the national anthem
  - Typing your phone number backwards
  correctIndex: 0
  explanation: It is long, and nothing known about you helps anyone to guess it.
- prompt: Why is using one password everywhere dangerous?
  options:
  - It wears out with frequent use
  - Sites will refuse to encrypt it
  - One leak can open all your accounts
  - It makes signing in slower
  correctIndex: 2
  explanation: Thieves try a stolen password on many other services.
- prompt: A caller who says she is from your bank asks for the code you just received. What should you do?
  options:
  - Hang up and ring the bank's known number
  - Give it if she knows your name
  - Give her only half of the digits
  - Ask her to confirm by text message, then give it
  correctIndex: 0
  explanation: Only a route that you already trust can show who you are speaking to.
- prompt: Why does your email account need special protection?
  options:
  - It holds your phone's operating system
  - It controls your IP address
  - It cannot have a second lock
  - It can reset your other accounts
  correctIndex: 3
  explanation: Whoever reads your email can use the password reset links sent there.
- prompt: You realise that you typed your password into a false site. What comes first?
  options:
  - Delete the message with the link
  - Clear the browser's cache
  - Change it on the real site
  - Wait to see what happens
  correctIndex: 2
  explanation: The thief already has the old password, so it must stop working quickly.
