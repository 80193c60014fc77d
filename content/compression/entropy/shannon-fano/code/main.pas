// Kodowanie Shannona-Fano: kod z podziałów znaków na grupy o bliskich sumach.
// Wejście: wiersz znaków ASCII.
// Wyjście: k, potem k wierszy „znak słowo”, bity i odczytany z nich tekst.
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections, Generics.Defaults, Math;

type
  TEntry = record
    Symbol: Char;
    Count: Integer;
    Codeword: string;
  end;
  TCodeTable = array of TEntry;
  TCounts = array[Char] of Integer;
  TEntryComparer = specialize TComparer<TEntry>;
  TEntryArrayHelper = specialize TArrayHelper<TEntry>;

function CompareEntries(constref A, B: TEntry): Integer;
begin
  Result := CompareValue(B.Count, A.Count);
  if Result = 0 then
    Result := Ord(A.Symbol) - Ord(B.Symbol);
end;

function FindSplit(const Group: array of TEntry): Integer;
var
  Entry: TEntry;
  Total, LeftSum: Integer;
begin
  Total := 0;
  for Entry in Group do
    Inc(Total, Entry.Count);
  LeftSum := Group[0].Count;
  Result := 1;
  // Przesuwamy granicę, dopóki zmniejsza to różnicę sum obu części.
  while 2 * LeftSum + Group[Result].Count < Total do
  begin
    Inc(LeftSum, Group[Result].Count);
    Inc(Result);
  end;
end;

procedure AssignCodes(var Group: array of TEntry; const Prefix: string);
var
  Split: Integer;
begin
  if Length(Group) = 1 then
    Group[0].Codeword := Prefix
  else
  begin
    Split := FindSplit(Group);
    AssignCodes(Group[0..Split - 1], Prefix + '0');
    AssignCodes(Group[Split..High(Group)], Prefix + '1');
  end;
end;

function BuildShannonFanoCodes(const Text: string): TCodeTable;
var
  Counts: TCounts;
  Symbol: Char;
  Entry: TEntry;
begin
  Counts := Default(TCounts);
  for Symbol in Text do
    Inc(Counts[Symbol]);
  Result := nil;
  for Symbol in Char do
    if Counts[Symbol] > 0 then
    begin
      Entry.Symbol := Symbol;
      Entry.Count := Counts[Symbol];
      Insert(Entry, Result, Length(Result));
    end;
  // Jedyny znak tekstu nie przechodzi żadnego podziału i dostaje 0.
  if Length(Result) = 1 then
    Result[0].Codeword := '0'
  else if Length(Result) > 1 then
  begin
    TEntryArrayHelper.Sort(Result, TEntryComparer.Construct(@CompareEntries));
    AssignCodes(Result, '');
  end;
end;

function EncodeText(const Text: string; const Codes: TCodeTable): string;
var
  Codewords: array[Char] of string;
  Entry: TEntry;
  Symbol: Char;
begin
  for Entry in Codes do
    Codewords[Entry.Symbol] := Entry.Codeword;
  Result := '';
  for Symbol in Text do
    Result := Result + Codewords[Symbol];
end;

// Napis Bits musi składać się z całych słów kodowych.
function DecodeBits(const Bits: string; const Codes: TCodeTable): string;
var
  Bit: Char;
  Candidate, Depth: Integer;
begin
  Result := '';
  Candidate := 0;
  Depth := 0;
  for Bit in Bits do
  begin
    Inc(Depth);
    // Candidate to początek grupy. Bit 1 każe pominąć jej lewą część.
    while Codes[Candidate].Codeword[Depth] <> Bit do
      Inc(Candidate);
    if Depth = Length(Codes[Candidate].Codeword) then
    begin
      Result := Result + Codes[Candidate].Symbol;
      Candidate := 0;
      Depth := 0;
    end;
  end;
end;

var
  Line, Bits: string;
  Codes: TCodeTable;
  Entry: TEntry;
begin
  ReadLn(Line);
  Codes := BuildShannonFanoCodes(Line);
  Bits := EncodeText(Line, Codes);
  WriteLn(Length(Codes));
  for Entry in Codes do
    WriteLn(Entry.Symbol, ' ', Entry.Codeword);
  WriteLn(Bits);
  WriteLn(DecodeBits(Bits, Codes));
end.
