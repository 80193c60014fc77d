' Liczby Stirlinga i Bella: zliczają podziały zbioru na bloki i na cykle.
' Wejście: liczba n od 0 do 20.
' Wyjście: wiersz liczb S(n, k), liczba B(n) i wiersz liczb c(n, k).
Option Strict On

Imports System
Imports System.Linq

Module Program
    Function StirlingSecondKind(n As Integer) As Long()
        Dim row(n) As Long
        row(0) = 1
        For i As Integer = 1 To n
            ' Element i tworzy nowy blok albo dołącza do jednego z k bloków.
            For k As Integer = i To 1 Step -1
                row(k) = row(k - 1) + k * row(k)
            Next
            row(0) = 0
        Next
        Return row
    End Function

    Function StirlingFirstKind(n As Integer) As Long()
        Dim row(n) As Long
        row(0) = 1
        For i As Integer = 1 To n
            ' Element i tworzy nowy cykl albo staje za jednym z i - 1 innych.
            For k As Integer = i To 1 Step -1
                row(k) = row(k - 1) + (i - 1) * row(k)
            Next
            row(0) = 0
        Next
        Return row
    End Function

    Function BellNumber(n As Integer) As Long
        Return StirlingSecondKind(n).Sum()
    End Function

    Sub Main()
        Dim n As Integer = Integer.Parse(Console.In.ReadToEnd())
        Console.WriteLine(String.Join(" ", StirlingSecondKind(n)))
        Console.WriteLine(BellNumber(n))
        Console.WriteLine(String.Join(" ", StirlingFirstKind(n)))
    End Sub
End Module
