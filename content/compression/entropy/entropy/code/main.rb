# Entropia informacji: średnia liczba bitów, jaką niesie jeden znak tekstu.
# Wejście: wiersz znaków ASCII.
# Wyjście: entropia w bitach na znak, a pod nią liczba bitów całego tekstu.

def compute_entropy(text)
  # `tally` zlicza tylko znaki obecne w tekście, więc nie dzielimy przez zero.
  text.each_char.tally.values.sum(0.0) do |count|
    probability = count.fdiv(text.size)
    probability * Math.log2(1 / probability)
  end
end

def main
  text = $stdin.gets(chomp: true) || ''
  entropy = compute_entropy(text)
  puts format('%.4f', entropy)
  puts format('%.4f', entropy * text.size)
end

main if __FILE__ == $PROGRAM_NAME
