// Sortowanie pozycyjne: porządkuje liczby całkowite od najmłodszej cyfry.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

const
  Base = 256;

type
  TIntegers = array of Integer;

// Kluczem jest odległość od minimum, więc nigdy nie jest on ujemny.
function GetDigit(Value: Integer; Minimum, Weight: Int64): Integer;
begin
  Result := (Value - Minimum) div Weight mod Base;
end;

procedure SortByDigit(var Values: TIntegers; Minimum, Weight: Int64);
var
  Counts, Positions: array[0..Base - 1] of Integer;
  Buffer: TIntegers;
  Value, Digit: Integer;
begin
  for Digit := 0 to Base - 1 do
    Counts[Digit] := 0;
  for Value in Values do
    Inc(Counts[GetDigit(Value, Minimum, Weight)]);
  Positions[0] := 0;
  for Digit := 1 to Base - 1 do
    Positions[Digit] := Positions[Digit - 1] + Counts[Digit - 1];

  // Liczby o równych cyfrach zachowują kolejność z poprzedniego przebiegu.
  Buffer := Copy(Values);
  for Value in Buffer do
  begin
    Digit := GetDigit(Value, Minimum, Weight);
    Values[Positions[Digit]] := Value;
    Inc(Positions[Digit]);
  end;
end;

procedure RadixSort(var Values: TIntegers);
var
  Value: Integer;
  // Waga po ostatnim przebiegu może nie mieścić się w 32 bitach.
  Minimum, Maximum, Weight: Int64;
begin
  if Length(Values) = 0 then
    Exit;
  Minimum := Values[0];
  Maximum := Values[0];
  for Value in Values do
    if Value < Minimum then
      Minimum := Value
    else if Value > Maximum then
      Maximum := Value;

  Weight := 1;
  while Weight <= Maximum - Minimum do
  begin
    SortByDigit(Values, Minimum, Weight);
    Weight := Weight * Base;
  end;
end;

var
  Values: TIntegers;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  RadixSort(Values);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
