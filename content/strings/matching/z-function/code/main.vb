' Funkcja Z: długość wspólnego prefiksu napisu i każdego jego sufiksu.
' Wejście: wiersz małych liter, być może pusty.
' Wyjście: tablica Z w jednym wierszu; Z[0] to długość napisu.
Option Strict On

Imports System

Module Program
    Function ComputeZFunction(text As String) As Integer()
        Dim n As Integer = text.Length
        If n = 0 Then
            Return Array.Empty(Of Integer)()
        End If
        Dim z(n - 1) As Integer
        z(0) = n
        ' Okno [left, right) to kopia prefiksu, która sięga najdalej w prawo.
        Dim left As Integer = 0
        Dim right As Integer = 0
        For i As Integer = 1 To n - 1
            Dim length As Integer = 0
            If i < right Then
                ' Wcześniejszemu wynikowi wolno ufać tylko do brzegu okna.
                length = Math.Min(z(i - left), right - i)
            End If
            While i + length < n AndAlso text(length) = text(i + length)
                length += 1
            End While
            z(i) = length
            If i + length > right Then
                left = i
                right = i + length
            End If
        Next
        Return z
    End Function

    Sub Main()
        Dim text As String = If(Console.ReadLine(), "")
        Console.WriteLine(String.Join(" ", ComputeZFunction(text)))
    End Sub
End Module
