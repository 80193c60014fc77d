' Algorytm CYK dla gramatyki w postaci Chomsky'ego z symbolem startowym S.
' Wejście: g, g reguł typu `S AB` lub `A a`, a potem q i q słów.
' Wyjście: dla każdego słowa drzewo wyprowadzenia albo BRAK.
Option Strict On

Imports System
Imports Cell = System.Collections.Generic.Dictionary(Of Char, Derivation)

Structure Rule
    Public Head As Char
    Public Body As String
End Structure

Structure Derivation
    Public Body As String
    Public Split As Integer ' Długość lewej części; 0 dla reguły z terminalem.
End Structure

Module Program
    Private Const StartSymbol As Char = "S"c

    Function ParseCyk(rules As Rule(), word As String) As String
        Dim n As Integer = word.Length
        If n = 0 Then Return Nothing
        ' Indeksy to długość podsłowa i jego początek.
        Dim table(n, n - 1) As Cell
        For start As Integer = 0 To n - 1
            table(1, start) = New Cell
            For Each rule As Rule In rules
                If rule.Body = word.Substring(start, 1) Then
                    AddDerivation(table(1, start), rule, 0)
                End If
            Next
        Next
        For length As Integer = 2 To n
            For start As Integer = 0 To n - length
                FillCell(table, rules, length, start)
            Next
        Next
        If Not table(n, 0).ContainsKey(StartSymbol) Then Return Nothing
        Return FormatTree(table, StartSymbol, n, 0)
    End Function

    ' Zachowujemy pierwsze znalezione wyprowadzenie.
    Private Sub AddDerivation(cell As Cell, rule As Rule, split As Integer)
        Dim derivation As New Derivation With {
            .Body = rule.Body,
            .Split = split
        }
        cell.TryAdd(rule.Head, derivation)
    End Sub

    Private Sub FillCell(
        table As Cell(,), rules As Rule(), length As Integer, start As Integer
    )
        table(length, start) = New Cell
        For split As Integer = 1 To length - 1
            Dim left As Cell = table(split, start)
            Dim right As Cell = table(length - split, start + split)
            For Each rule As Rule In rules
                If rule.Body.Length = 2 AndAlso
                        left.ContainsKey(rule.Body(0)) AndAlso
                        right.ContainsKey(rule.Body(1)) Then
                    AddDerivation(table(length, start), rule, split)
                End If
            Next
        Next
    End Sub

    Private Function FormatTree(
        table As Cell(,), symbol As Char, length As Integer, start As Integer
    ) As String
        Dim derivation As Derivation = table(length, start)(symbol)
        If length = 1 Then Return $"{symbol}({derivation.Body})"
        Dim split As Integer = derivation.Split
        Dim left As String = FormatTree(table, derivation.Body(0), split, start)
        Dim right As String =
            FormatTree(table, derivation.Body(1), length - split, start + split)
        Return $"{symbol}({left}{right})"
    End Function

    Sub Main()
        Dim ruleCount As Integer = Integer.Parse(Console.ReadLine())
        Dim rules(ruleCount - 1) As Rule
        For i As Integer = 0 To ruleCount - 1
            Dim line As String = Console.ReadLine()
            rules(i).Head = line(0)
            rules(i).Body = line.Substring(1).Trim()
        Next
        Dim wordCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To wordCount
            Dim word As String = Console.ReadLine().Trim()
            Console.WriteLine(If(ParseCyk(rules, word), "BRAK"))
        Next
    End Sub
End Module
