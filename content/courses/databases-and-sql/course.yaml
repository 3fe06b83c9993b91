title: Databases and SQL
category: cs
order: 4
summary: Organise records in tables and ask them questions, from a price list to a sales report.
icon: server-outline
cover: plum
keywords: [SQLite]
