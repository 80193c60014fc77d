// Funkcja Z: długość wspólnego prefiksu napisu i każdego jego sufiksu.
// Wejście: wiersz małych liter, być może pusty.
// Wyjście: tablica Z w jednym wierszu; Z[0] to długość napisu.
program Main;

{$mode objfpc}{$H+}

uses
  Math, Types;

function ComputeZFunction(const Text: string): TIntegerDynArray;
var
  N, Left, Right, MatchLength, I: Integer;
begin
  Result := nil;
  N := Length(Text);
  if N = 0 then
    Exit;
  SetLength(Result, N);
  Result[0] := N;
  // Okno [Left, Right) to kopia prefiksu, która sięga najdalej w prawo.
  Left := 0;
  Right := 0;
  for I := 1 to N - 1 do
  begin
    // Wcześniejszemu wynikowi wolno ufać tylko do brzegu okna.
    if I < Right then
      MatchLength := Min(Result[I - Left], Right - I)
    else
      MatchLength := 0;
    // Znaki napisu mają w Pascalu indeksy od 1, stąd dodane jedynki.
    while (I + MatchLength < N) and
      (Text[MatchLength + 1] = Text[I + MatchLength + 1]) do
      Inc(MatchLength);
    Result[I] := MatchLength;
    if I + MatchLength > Right then
    begin
      Left := I;
      Right := I + MatchLength;
    end;
  end;
end;

var
  Text: string;
  Z: TIntegerDynArray;
  I: Integer;
begin
  ReadLn(Text);

  Z := ComputeZFunction(Text);

  for I := 0 to High(Z) do
  begin
    if I > 0 then
      Write(' ');
    Write(Z[I]);
  end;
  WriteLn;
end.
