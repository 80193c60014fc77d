// Algorytm CYK dla gramatyki w postaci Chomsky'ego z symbolem startowym S.
// Wejście: g, g reguł typu `S AB` lub `A a`, a potem q i q słów.
// Wyjście: dla każdego słowa drzewo wyprowadzenia albo BRAK.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  StartSymbol = 'S';

type
  TNonterminal = 'A'..'Z';

  TRule = record
    Head: TNonterminal;
    Body: string[2];
  end;

  TRules = array of TRule;

  TDerivation = record
    Body: string[2];
    Split: Integer; // Długość lewej części; 0 dla reguły z terminalem.
  end;

  TCell = record
    Symbols: set of TNonterminal;
    Derivations: array[TNonterminal] of TDerivation;
  end;

  // Indeksy to długość podsłowa i jego początek, liczony od 0.
  TTable = array of array of TCell;

procedure AddDerivation(var Cell: TCell; const Rule: TRule; Split: Integer);
begin
  // Zachowujemy pierwsze znalezione wyprowadzenie.
  if Rule.Head in Cell.Symbols then
    Exit;
  Include(Cell.Symbols, Rule.Head);
  Cell.Derivations[Rule.Head].Body := Rule.Body;
  Cell.Derivations[Rule.Head].Split := Split;
end;

procedure FillCell(var Table: TTable; const Rules: TRules;
  Size, Start: Integer);
var
  Split: Integer;
  Rule: TRule;
begin
  for Split := 1 to Size - 1 do
    for Rule in Rules do
      if (Length(Rule.Body) = 2) and
        (Rule.Body[1] in Table[Split, Start].Symbols) and
        (Rule.Body[2] in Table[Size - Split, Start + Split].Symbols) then
        AddDerivation(Table[Size, Start], Rule, Split);
end;

function FormatTree(const Table: TTable; Symbol: TNonterminal;
  Size, Start: Integer): string;
var
  Body, Left, Right: string;
  Split: Integer;
begin
  Body := Table[Size, Start].Derivations[Symbol].Body;
  if Size = 1 then
    Exit(Symbol + '(' + Body + ')');
  Split := Table[Size, Start].Derivations[Symbol].Split;
  Left := FormatTree(Table, Body[1], Split, Start);
  Right := FormatTree(Table, Body[2], Size - Split, Start + Split);
  Result := Symbol + '(' + Left + Right + ')';
end;

// Zwraca pusty napis, gdy słowa nie da się wyprowadzić.
function ParseCyk(const Rules: TRules; const Terminals: string): string;
var
  Table: TTable = nil;
  N, Size, Start: Integer;
  Rule: TRule;
begin
  N := Length(Terminals);
  SetLength(Table, N + 1, N);
  for Start := 0 to N - 1 do
    for Rule in Rules do
      if Rule.Body = Terminals[Start + 1] then
        AddDerivation(Table[1, Start], Rule, 0);
  for Size := 2 to N do
    for Start := 0 to N - Size do
      FillCell(Table, Rules, Size, Start);
  if (N > 0) and (StartSymbol in Table[N, 0].Symbols) then
    Result := FormatTree(Table, StartSymbol, N, 0)
  else
    Result := '';
end;

var
  Rules: TRules = nil;
  RuleCount, WordCount, I: Integer;
  Line, Tree: string;
begin
  ReadLn(RuleCount);
  SetLength(Rules, RuleCount);
  for I := 0 to RuleCount - 1 do
  begin
    ReadLn(Line);
    Rules[I].Head := Line[1];
    Rules[I].Body := Trim(Copy(Line, 2));
  end;
  ReadLn(WordCount);
  for I := 1 to WordCount do
  begin
    ReadLn(Line);
    Tree := ParseCyk(Rules, Trim(Line));
    if Tree = '' then
      WriteLn('BRAK')
    else
      WriteLn(Tree);
  end;
end.
