- prompt: What is binary 0110 as an ordinary number?
  options:
  - '110'
  - '3'
  - '6'
  - '12'
  correctIndex: 2
  explanation: 'The ones stand in the fours and twos columns: 4 + 2 = 6.'
- prompt: Which file is the largest?
  options:
  - 800 MB
  - 9,000 KB
  - 1 GB
  - 50,000 bytes
  correctIndex: 2
  explanation: A gigabyte is about 1,000 MB, while 9,000 KB is only 9 MB.
- prompt: Three bits have 8 possible patterns. How many do four bits have?
  options:
  - '9'
  - '16'
  - '12'
  - '32'
  correctIndex: 1
  explanation: The extra bit can be 0 or 1 with each old pattern, which doubles the count.
- prompt: About how many songs of 5 MB fit into 1 GB?
  options:
  - '20'
  - '200'
  - '500'
  - 2,000
  correctIndex: 1
  explanation: 'Change to one unit first: 1,000 ÷ 5 = 200.'
- prompt: A photo received through a chat app is smaller and less sharp than the original. Why?
  options:
  - Compression removed some of its detail
  - Its bits grew weak on the journey
  - It was changed into binary
  - Its bytes now hold fewer bits
  correctIndex: 0
  explanation: Chat apps often shrink pictures by throwing away fine detail.
