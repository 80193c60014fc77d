// Metoda zejść rekurencyjnych: kalkulator z działaniami + - * / i nawiasami.
// Wejście: q, a potem q wyrażeń, po jednym w wierszu.
// Wyjście: wartość każdego wyrażenia albo BRAK i indeks błędu.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  EExpressionError = class(Exception)
  public
    Index: Integer;
    constructor Create(ErrorIndex: Integer);
  end;

  TParser = record
    Text: string;
    Index: Integer; // Pierwszy nieprzeczytany znak, licząc od 0.
  end;

constructor EExpressionError.Create(ErrorIndex: Integer);
begin
  inherited CreateFmt('invalid expression at index %d', [ErrorIndex]);
  Index := ErrorIndex;
end;

function PeekSymbol(const Parser: TParser): Char;
begin
  if Parser.Index < Length(Parser.Text) then
    Result := Parser.Text[Parser.Index + 1]
  else
    Result := #0;
end;

function AcceptSymbol(var Parser: TParser; Expected: Char): Boolean;
begin
  // Spacje pomijamy także wtedy, gdy znak za nimi nie pasuje.
  while PeekSymbol(Parser) = ' ' do
    Inc(Parser.Index);
  Result := PeekSymbol(Parser) = Expected;
  if Result then
    Inc(Parser.Index);
end;

function ParseExpression(var Parser: TParser): Double; forward;

function ParseNumber(var Parser: TParser): Double;
const
  Digits = ['0'..'9'];
begin
  if not (PeekSymbol(Parser) in Digits) then
    raise EExpressionError.Create(Parser.Index);
  Result := 0;
  while PeekSymbol(Parser) in Digits do
  begin
    Result := 10 * Result + (Ord(PeekSymbol(Parser)) - Ord('0'));
    Inc(Parser.Index);
  end;
end;

function ParseFactor(var Parser: TParser): Double;
begin
  if AcceptSymbol(Parser, '-') then
    Result := -ParseFactor(Parser)
  else if AcceptSymbol(Parser, '(') then
  begin
    Result := ParseExpression(Parser);
    if not AcceptSymbol(Parser, ')') then
      raise EExpressionError.Create(Parser.Index);
  end
  else
    Result := ParseNumber(Parser);
end;

function ParseTerm(var Parser: TParser): Double;
var
  OperatorIndex: Integer;
  Divisor: Double;
begin
  Result := ParseFactor(Parser);
  while True do
    if AcceptSymbol(Parser, '*') then
      Result := Result * ParseFactor(Parser)
    else if AcceptSymbol(Parser, '/') then
    begin
      OperatorIndex := Parser.Index - 1;
      Divisor := ParseFactor(Parser);
      if Divisor = 0 then
        raise EExpressionError.Create(OperatorIndex);
      Result := Result / Divisor;
    end
    else
      Break;
end;

function ParseExpression(var Parser: TParser): Double;
begin
  // Pętla zamiast rekurencji daje łączność lewostronną.
  Result := ParseTerm(Parser);
  while True do
    if AcceptSymbol(Parser, '+') then
      Result := Result + ParseTerm(Parser)
    else if AcceptSymbol(Parser, '-') then
      Result := Result - ParseTerm(Parser)
    else
      Break;
end;

function EvaluateText(const Text: string): Double;
var
  Parser: TParser;
begin
  Parser.Text := Text;
  Parser.Index := 0;
  Result := ParseExpression(Parser);
  if Parser.Index < Length(Text) then
    raise EExpressionError.Create(Parser.Index);
end;

var
  QueryCount, I: Integer;
  Line: string;
begin
  ReadLn(QueryCount);
  for I := 1 to QueryCount do
  begin
    ReadLn(Line);
    try
      WriteLn(EvaluateText(Line):0:4);
    except
      on Error: EExpressionError do
        WriteLn('BRAK ', Error.Index);
    end;
  end;
end.
