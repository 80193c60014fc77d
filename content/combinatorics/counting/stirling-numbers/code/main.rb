# Liczby Stirlinga i Bella: zliczają podziały zbioru na bloki i na cykle.
# Wejście: liczba n od 0 do 20.
# Wyjście: wiersz liczb S(n, k), liczba B(n) i wiersz liczb c(n, k).

def stirling_second_kind(n)
  row = [1] + Array.new(n, 0)
  1.upto(n) do |i|
    # Element i tworzy nowy blok albo dołącza do jednego z k bloków.
    i.downto(1) { |k| row[k] = row[k - 1] + (k * row[k]) }
    row[0] = 0
  end
  row
end

def stirling_first_kind(n)
  row = [1] + Array.new(n, 0)
  1.upto(n) do |i|
    # Element i tworzy nowy cykl albo staje za jednym z i - 1 innych.
    i.downto(1) { |k| row[k] = row[k - 1] + ((i - 1) * row[k]) }
    row[0] = 0
  end
  row
end

def bell_number(n)
  stirling_second_kind(n).sum
end

def main
  n = $stdin.read.to_i
  puts stirling_second_kind(n).join(' ')
  puts bell_number(n)
  puts stirling_first_kind(n).join(' ')
end

main if __FILE__ == $PROGRAM_NAME
