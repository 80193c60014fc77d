// Sortowanie przez zliczanie: porządkuje liczby z wąskiego zakresu.
// Wejście: n, a potem n liczb całkowitych różniących się najwyżej o milion.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TIntegers = array of Integer;

function CountingSort(const Values: TIntegers): TIntegers;
var
  Counts, Positions: TIntegers;
  Minimum, Maximum, Value, Key: Integer;
begin
  Result := nil;
  if Length(Values) = 0 then
    Exit;
  Minimum := Values[0];
  Maximum := Values[0];
  for Value in Values do
  begin
    Minimum := Min(Minimum, Value);
    Maximum := Max(Maximum, Value);
  end;

  // Po odjęciu minimum także liczby ujemne są poprawnymi indeksami.
  // SetLength wypełnia nową tablicę zerami.
  SetLength(Counts, Maximum - Minimum + 1);
  for Value in Values do
    Inc(Counts[Value - Minimum]);

  // Blok danej wartości zaczyna się za wszystkimi mniejszymi.
  SetLength(Positions, Length(Counts));
  for Key := 1 to High(Counts) do
    Positions[Key] := Positions[Key - 1] + Counts[Key - 1];

  // Bloki wypełniamy od lewej, więc równe klucze zachowują kolejność.
  SetLength(Result, Length(Values));
  for Value in Values do
  begin
    Result[Positions[Value - Minimum]] := Value;
    Inc(Positions[Value - Minimum]);
  end;
end;

var
  Values, Sorted: TIntegers;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  Sorted := CountingSort(Values);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Sorted[I]);
  end;
  WriteLn;
end.
