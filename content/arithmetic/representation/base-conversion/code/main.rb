# Zamiana systemów liczbowych: przelicza zapis między podstawami 2–36.
# Wejście: q, a potem q razy: zapis, jego podstawa i nowa podstawa.
# Wyjście: w każdym wierszu wynik wersji iteracyjnej i rekurencyjnej.

DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'.freeze

def convert_from_base(numeral, base)
  value = 0
  numeral.delete_prefix('-').upcase.each_char do |symbol|
    # Nowa cyfra przesuwa poprzednie o jedną pozycję w lewo.
    value = (value * base) + DIGITS.index(symbol)
  end
  numeral.start_with?('-') ? -value : value
end

def convert_to_base(value, base)
  symbols = []
  magnitude = value.abs
  loop do
    magnitude, remainder = magnitude.divmod(base)
    symbols << DIGITS[remainder]
    break if magnitude.zero?
  end
  symbols << '-' if value.negative?
  # Reszty to cyfry od ostatniej, więc odwracamy ich kolejność.
  symbols.reverse.join
end

def convert_to_base_recursive(value, base)
  return "-#{convert_to_base_recursive(-value, base)}" if value.negative?
  return DIGITS[value] if value < base

  convert_to_base_recursive(value / base, base) + DIGITS[value % base]
end

def main
  queries = $stdin.read.split.drop(1).each_slice(3)
  queries.each do |numeral, source_base, target_base|
    value = convert_from_base(numeral, source_base.to_i)
    iterative = convert_to_base(value, target_base.to_i)
    recursive = convert_to_base_recursive(value, target_base.to_i)
    puts "#{iterative} #{recursive}"
  end
end

main if __FILE__ == $PROGRAM_NAME
