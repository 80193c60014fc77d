// Naiwne wyszukiwanie wzorca: sprawdza każde jego położenie w tekście.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem.
// Wyjście: liczba wystąpień, a pod nią ich indeksy.
program Main;

{$mode objfpc}{$H+}

type
  TPositions = array of Integer;

// Zwraca indeksy liczone od 0, choć znaki napisu są numerowane od 1.
function FindNaiveMatches(const Text, Pattern: string): TPositions;
var
  MatchCount, I, J: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Text));
  MatchCount := 0;
  for I := 0 to Length(Text) - Length(Pattern) do
  begin
    // Pierwsze J znaków wzorca pasuje do tekstu po pominięciu I znaków.
    J := 0;
    while (J < Length(Pattern)) and (Text[I + J + 1] = Pattern[J + 1]) do
      Inc(J);
    if J = Length(Pattern) then
    begin
      Result[MatchCount] := I;
      Inc(MatchCount);
    end;
  end;
  SetLength(Result, MatchCount);
end;

var
  TextLine, Pattern: string;
  Positions: TPositions;
  I: Integer;
begin
  ReadLn(TextLine);
  ReadLn(Pattern);

  Positions := FindNaiveMatches(TextLine, Pattern);

  WriteLn(Length(Positions));
  for I := 0 to High(Positions) do
  begin
    if I > 0 then
      Write(' ');
    Write(Positions[I]);
  end;
  WriteLn;
end.
