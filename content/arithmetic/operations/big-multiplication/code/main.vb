' Mnożenie pisemne dużych liczb w blokach po 4 cyfry, od najmłodszego.
' Wejście: nieujemne liczby całkowite a i b w osobnych wierszach.
' Wyjście: iloczyn a * b.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Text

Module Program
    Const Base As Integer = 10000
    Const BlockWidth As Integer = 4

    Function MultiplyBig(a As Integer(), b As Integer()) As Integer()
        Dim lastIndex As Integer = a.Length + b.Length - 1
        Dim product(lastIndex) As Integer
        For j As Integer = 0 To b.Length - 1
            Dim carry As Integer = 0
            For i As Integer = 0 To a.Length - 1
                ' Ta suma jest zawsze mniejsza od Base * Base.
                Dim column As Integer = product(i + j) + a(i) * b(j) + carry
                product(i + j) = column Mod Base
                carry = column \ Base
            Next
            product(a.Length + j) = carry
        Next
        While lastIndex > 0 AndAlso product(lastIndex) = 0
            lastIndex -= 1
        End While
        ReDim Preserve product(lastIndex)
        Return product
    End Function

    Function ParseNumber(text As String) As Integer()
        Dim blocks As New List(Of Integer)
        For endIndex As Integer = text.Length To 1 Step -BlockWidth
            Dim start As Integer = Math.Max(0, endIndex - BlockWidth)
            blocks.Add(Integer.Parse(text.Substring(start, endIndex - start)))
        Next
        Return blocks.ToArray()
    End Function

    ' Wszystkie bloki poza najstarszym dopełniamy zerami.
    Function FormatNumber(blocks As Integer()) As String
        Dim text As New StringBuilder(blocks(blocks.Length - 1).ToString())
        For i As Integer = blocks.Length - 2 To 0 Step -1
            text.Append(blocks(i).ToString().PadLeft(BlockWidth, "0"c))
        Next
        Return text.ToString()
    End Function

    Sub Main()
        Dim a As Integer() = ParseNumber(Console.ReadLine().Trim())
        Dim b As Integer() = ParseNumber(Console.ReadLine().Trim())
        Console.WriteLine(FormatNumber(MultiplyBig(a, b)))
    End Sub
End Module
