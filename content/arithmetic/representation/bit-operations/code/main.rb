# Operacje bitowe: odczyt i zmiana bitu oraz zliczanie jedynek.
# Wejście: q, a potem q par: 32-bitowa liczba x i numer bitu k (0–30).
# Wyjście: bit; x po jego ustawieniu, wyzerowaniu, odwróceniu; liczba jedynek.

def get_bit(x, k)
  (x >> k) & 1
end

def set_bit(x, k)
  x | (1 << k)
end

def clear_bit(x, k)
  x & ~(1 << k)
end

def toggle_bit(x, k)
  x ^ (1 << k)
end

def count_ones(x)
  # Bez obcięcia do 32 bitów liczba ujemna nigdy nie doszłaby do zera.
  bits = x & 0xFFFF_FFFF
  count = 0
  until bits.zero?
    # Usuwamy najmłodszą jedynkę.
    bits &= bits - 1
    count += 1
  end
  count
end

def main
  $stdin.read.split.drop(1).map(&:to_i).each_slice(2) do |x, k|
    changed = [set_bit(x, k), clear_bit(x, k), toggle_bit(x, k)]
    puts [get_bit(x, k), *changed, count_ones(x)].join(' ')
  end
end

main if __FILE__ == $PROGRAM_NAME
