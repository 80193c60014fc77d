' Porządek leksykograficzny: porównuje napisy według kodów znaków.
' Wejście: q, a potem q par napisów, każdy napis w osobnym wierszu.
' Wyjście: znak <, = albo > dla każdej pary.
Option Strict On

Imports System
Imports System.Text

Module Program
    Const RelationSymbols As String = "<=>"

    ' Zwraca -1, gdy first < second, 1, gdy first > second, a inaczej 0.
    Function CompareTexts(first As String, second As String) As Integer
        For i As Integer = 0 To Math.Min(first.Length, second.Length) - 1
            If first(i) <> second(i) Then
                Return If(first(i) < second(i), -1, 1)
            End If
        Next
        ' Jeden napis jest prefiksem drugiego, więc rozstrzyga długość.
        Return Math.Sign(first.Length - second.Length)
    End Function

    Sub Main()
        Console.InputEncoding = Encoding.UTF8
        Dim pairCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To pairCount
            Dim first As String = If(Console.ReadLine(), "")
            Dim second As String = If(Console.ReadLine(), "")
            Console.WriteLine(RelationSymbols(CompareTexts(first, second) + 1))
        Next
    End Sub
End Module
