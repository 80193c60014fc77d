// Kodowanie Move-To-Front: zamienia znaki na indeksy i z powrotem.
// Wejście: wiersz z alfabetem (ASCII) i wiersz z tekstem nad tym alfabetem.
// Wyjście: indeksy liczone od 0, a pod nimi zdekodowany tekst.
program Main;

{$mode objfpc}{$H+}

uses
  Types;

// Index liczymy od zera, więc wskazuje on znak Symbols[Index + 1].
procedure MoveToFront(var Symbols: string; Index: Integer);
var
  Symbol: Char;
  K: Integer;
begin
  Symbol := Symbols[Index + 1];
  // Pozostałe znaki zachowują wzajemną kolejność.
  for K := Index downto 1 do
    Symbols[K + 1] := Symbols[K];
  Symbols[1] := Symbol;
end;

function EncodeMtf(const Alphabet, Text: string): TIntegerDynArray;
var
  Symbols: string;
  I: Integer;
begin
  Symbols := Alphabet;
  Result := nil;
  SetLength(Result, Length(Text));
  for I := 0 to High(Result) do
  begin
    Result[I] := Pos(Text[I + 1], Symbols) - 1;
    MoveToFront(Symbols, Result[I]);
  end;
end;

function DecodeMtf(const Alphabet: string;
  const Indexes: TIntegerDynArray): string;
var
  Symbols: string;
  I: Integer;
begin
  // Zaczynamy od tej samej listy co koder i powtarzamy jego ruchy.
  Symbols := Alphabet;
  Result := StringOfChar(' ', Length(Indexes));
  for I := 0 to High(Indexes) do
  begin
    Result[I + 1] := Symbols[Indexes[I] + 1];
    MoveToFront(Symbols, Indexes[I]);
  end;
end;

var
  Alphabet, Text: string;
  Indexes: TIntegerDynArray;
  I: Integer;
begin
  ReadLn(Alphabet);
  ReadLn(Text);

  Indexes := EncodeMtf(Alphabet, Text);

  for I := 0 to High(Indexes) do
  begin
    if I > 0 then
      Write(' ');
    Write(Indexes[I]);
  end;
  WriteLn;
  WriteLn(DecodeMtf(Alphabet, Indexes));
end.
