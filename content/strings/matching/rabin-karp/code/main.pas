// Algorytm Karpa-Rabina: wyszukiwanie wzorca za pomocą hasza kroczącego.
// Wejście: wiersz z tekstem i wiersz z niepustym wzorcem (ASCII).
// Wyjście: liczba wystąpień, a pod nią ich początki liczone od 0.
program Main;

{$mode objfpc}{$H+}

uses
  Types;

const
  Base = 257;
  Modulus = 1000000007;

function AppendSymbol(Hash: Int64; Symbol: Char): Int64;
begin
  Result := (Hash * Base + Ord(Symbol)) mod Modulus;
end;

function RemoveSymbol(Hash: Int64; Symbol: Char; Weight: Int64): Int64;
begin
  // Dodany moduł nie pozwala różnicy spaść poniżej zera.
  Result := (Hash + Modulus - Ord(Symbol) * Weight mod Modulus) mod Modulus;
end;

function ComputeHash(const Text: string): Int64;
var
  Symbol: Char;
begin
  Result := 0;
  for Symbol in Text do
    Result := AppendSymbol(Result, Symbol);
end;

function SearchRabinKarp(const Text, Pattern: string): TIntegerDynArray;
var
  Weight, PatternHash, WindowHash: Int64;
  M, Count, Start, J: Integer;
begin
  M := Length(Pattern);
  // Waga pierwszego znaku okna.
  Weight := 1;
  for J := 1 to M - 1 do
    Weight := Weight * Base mod Modulus;
  PatternHash := ComputeHash(Pattern);
  WindowHash := ComputeHash(Copy(Text, 1, M));
  Result := nil;
  SetLength(Result, Length(Text));
  Count := 0;
  // Znaki napisu mają w Pascalu indeksy od 1, a wyniki liczymy od 0.
  for Start := 1 to Length(Text) - M + 1 do
  begin
    // Równe hasze mogą być kolizją, więc sprawdzamy też znaki.
    if (WindowHash = PatternHash) and (Copy(Text, Start, M) = Pattern) then
    begin
      Result[Count] := Start - 1;
      Inc(Count);
    end;
    if Start + M <= Length(Text) then
    begin
      WindowHash := RemoveSymbol(WindowHash, Text[Start], Weight);
      WindowHash := AppendSymbol(WindowHash, Text[Start + M]);
    end;
  end;
  SetLength(Result, Count);
end;

var
  Text, Pattern: string;
  Positions: TIntegerDynArray;
  I: Integer;
begin
  ReadLn(Text);
  ReadLn(Pattern);

  Positions := SearchRabinKarp(Text, Pattern);

  WriteLn(Length(Positions));
  for I := 0 to High(Positions) do
  begin
    if I > 0 then
      Write(' ');
    Write(Positions[I]);
  end;
  WriteLn;
end.
