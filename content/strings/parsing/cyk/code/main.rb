# Algorytm CYK dla gramatyki w postaci Chomsky'ego z symbolem startowym S.
# Wejście: g, g reguł typu `S AB` lub `A a`, a potem q i q słów.
# Wyjście: dla każdego słowa drzewo wyprowadzenia albo BRAK.

START_SYMBOL = "S".freeze

# Pole body to tablica z jednym terminalem albo dwoma nieterminalami.
Rule = Struct.new(:head, :body)
# Pole split to długość lewej części; 0 dla reguły z terminalem.
Derivation = Struct.new(:body, :split)

def parse_cyk(rules, word)
  n = word.size
  # Indeksy to długość podsłowa i jego początek, a kluczem jest nieterminal.
  table = Array.new(n + 1) { Array.new(n) { {} } }
  word.each_char.with_index do |terminal, start|
    rules.select { |rule| rule.body == [terminal] }.each do |rule|
      table[1][start][rule.head] = Derivation.new(rule.body, 0)
    end
  end
  binary_rules = rules.select { |rule| rule.body.size == 2 }
  2.upto(n) do |length|
    0.upto(n - length) { |start| fill_cell(table, binary_rules, length, start) }
  end
  format_tree(table, START_SYMBOL, n, 0) if table.dig(n, 0, START_SYMBOL)
end

def fill_cell(table, binary_rules, length, start)
  cell = table[length][start]
  (1...length).each do |split|
    left = table[split][start]
    right = table[length - split][start + split]
    binary_rules.each do |rule|
      next unless left.key?(rule.body[0]) && right.key?(rule.body[1])

      # Zachowujemy pierwsze znalezione wyprowadzenie.
      cell[rule.head] ||= Derivation.new(rule.body, split)
    end
  end
end

def format_tree(table, symbol, length, start)
  body, split = table[length][start][symbol].to_a
  return "#{symbol}(#{body[0]})" if length == 1

  left = format_tree(table, body[0], split, start)
  right = format_tree(table, body[1], length - split, start + split)
  "#{symbol}(#{left}#{right})"
end

def main
  rules = Array.new(gets.to_i) do
    head, body = gets.split
    Rule.new(head, body.chars)
  end
  gets.to_i.times { puts parse_cyk(rules, gets.strip) || "BRAK" }
end

main if __FILE__ == $PROGRAM_NAME
