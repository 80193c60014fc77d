// Kod U2: zapisuje liczbę całkowitą na n bitach i odczytuje ją z powrotem.
// Wejście: q, a potem q par: liczba bitów n (1–64) i liczba x.
// Wyjście: dla każdej pary kod i jego wartość albo BRAK (x poza zakresem).
program Main;

{$mode objfpc}{$H+}

type
  // Bit o indeksie 0 jest najmłodszy, a ostatni to bit znaku.
  TBitArray = array of Integer;

procedure NegateCode(var Bits: TBitArray);
var
  Carry, Sum, I: Integer;
begin
  // Jedynka dodawana po negacji to początkowe przeniesienie.
  Carry := 1;
  for I := 0 to High(Bits) do
  begin
    Sum := (1 - Bits[I]) + Carry;
    Bits[I] := Sum mod 2;
    Carry := Sum div 2;
  end;
end;

function EncodeTwosComplement(Value: Int64; Width: Integer;
  out Bits: TBitArray): Boolean;
var
  Quotient: Int64;
  I: Integer;
begin
  Bits := nil;
  SetLength(Bits, Width);
  // Dzielimy liczbę ze znakiem, bo moduł -2^63 nie mieści się w typie.
  Quotient := Value;
  for I := 0 to Width - 1 do
  begin
    Bits[I] := Ord(Odd(Quotient));
    Quotient := Quotient div 2;
  end;
  if Value < 0 then
    NegateCode(Bits);
  // Liczba spoza zakresu gubi cyfry albo dostaje zły bit znaku.
  Result := (Quotient = 0) and (Bits[Width - 1] = Ord(Value < 0));
end;

function DecodeTwosComplement(const Bits: TBitArray): Int64;
var
  I: Integer;
begin
  Result := -Bits[High(Bits)];
  for I := High(Bits) - 1 downto 0 do
    Result := 2 * Result + Bits[I];
end;

var
  QueryCount, Query, Width, I: Integer;
  Value: Int64;
  Bits: TBitArray;
begin
  Read(QueryCount);
  for Query := 1 to QueryCount do
  begin
    Read(Width, Value);
    if EncodeTwosComplement(Value, Width, Bits) then
    begin
      for I := High(Bits) downto 0 do
        Write(Bits[I]);
      WriteLn(' ', DecodeTwosComplement(Bits));
    end
    else
      WriteLn('BRAK');
  end;
end.
