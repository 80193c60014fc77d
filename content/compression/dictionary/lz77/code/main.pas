// Algorytm LZ77: kompresja z oknem przesuwnym i dekompresja.
// Wejście: rozmiar okna i limit długości dopasowania, niżej tekst (ASCII).
// Wyjście: trójki (odległość,długość,znak), a pod nimi zdekodowany tekst.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TToken = record
    Distance, MatchLength: Integer;
    Symbol: Char;
  end;
  TTokens = array of TToken;

// Źródło może zachodzić na kodowany fragment.
function MeasureMatch(const Text: string;
  Source, Target, Limit: Integer): Integer;
begin
  Result := 0;
  while (Result < Limit) and (Text[Source + Result] = Text[Target + Result]) do
    Inc(Result);
end;

function EncodeLz77(const Text: string;
  WindowSize, MaxLength: Integer): TTokens;
var
  Best: TToken;
  TokenCount, I, Limit, Distance, MatchLength: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Text));
  TokenCount := 0;
  I := 1;
  while I <= Length(Text) do
  begin
    // Ostatni znak tekstu zostawiamy na zamknięcie trójki.
    Limit := Min(MaxLength, Length(Text) - I);
    Best := Default(TToken);
    for Distance := 1 to Min(WindowSize, I - 1) do
    begin
      MatchLength := MeasureMatch(Text, I - Distance, I, Limit);
      if MatchLength > Best.MatchLength then
      begin
        Best.Distance := Distance;
        Best.MatchLength := MatchLength;
      end;
    end;
    Best.Symbol := Text[I + Best.MatchLength];
    Result[TokenCount] := Best;
    Inc(TokenCount);
    Inc(I, Best.MatchLength + 1);
  end;
  SetLength(Result, TokenCount);
end;

function DecodeLz77(const Tokens: TTokens): string;
var
  Token: TToken;
  Size, J: Integer;
begin
  Result := '';
  for Token in Tokens do
  begin
    Size := Length(Result);
    SetLength(Result, Size + Token.MatchLength + 1);
    // Po jednym znaku, bo kopia może czytać to, co sama dopisała.
    for J := Size + 1 to Size + Token.MatchLength do
      Result[J] := Result[J - Token.Distance];
    Result[Length(Result)] := Token.Symbol;
  end;
end;

var
  Text: string;
  Tokens: TTokens;
  WindowSize, MaxLength, I: Integer;
begin
  ReadLn(WindowSize, MaxLength);
  ReadLn(Text);

  Tokens := EncodeLz77(Text, WindowSize, MaxLength);

  for I := 0 to High(Tokens) do
  begin
    if I > 0 then
      Write(' ');
    Write('(', Tokens[I].Distance, ',', Tokens[I].MatchLength, ',',
      Tokens[I].Symbol, ')');
  end;
  WriteLn;
  WriteLn(DecodeLz77(Tokens));
end.
