title: Programming with Python
category: cs
order: 2
summary: Read and write small programs that add up sales, grade marks and keep track of stock.
icon: code-slash-outline
cover: indigo
keywords: [coding]
